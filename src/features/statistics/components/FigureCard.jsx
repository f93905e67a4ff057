import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconTile, Row, Text } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { spacing, typography } from '../../../theme';

const MAX_LARGE_VALUE_LENGTH = 8;

function getTrend(change) {
  if (change > 0) return { name: 'increase', icon: 'arrow-up', color: 'green' };
  if (change < 0) return { name: 'decrease', icon: 'arrow-down', color: 'red' };
  return { name: 'none', icon: 'equal', color: 'textSecondary' };
}

/** Returns null when there is nothing to compare `figure` with. */
function describeChange(figure, comparison) {
  const change = comparison?.[figure.changeField] ?? null;
  if (change === null) return null;
  return { ...getTrend(change), text: figure.formatChange(Math.abs(change)) };
}

/** `figure` is one of HEADLINE_FIGURES. */
export function FigureCard({ figure, statistics, onPress }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const name = t(`statistics.figures.${figure.name}.name`);
  const formatValue = figure.formatRounded ?? figure.formatValue;
  const value = formatValue(statistics[figure.field], statistics.currency);
  const change = describeChange(figure, statistics.comparison);
  const changeLabel = change && t(`statistics.change.${change.name}`, { change: change.text });

  return (
    <Card
      aria-label={[name, value, changeLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs" isSpread>
        <Text variant="secondary" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {name}
        </Text>
        <IconTile icon={figure.icon} tint={figure.tint} size={30} />
      </Row>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'header' : 'figure'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      {change && (
        <Row gap="xs" isWrapping>
          <Row style={styles.change}>
            <Icon name={change.icon} size={14} color={change.color} />
            <Text variant="captionStrong" color={change.color}>
              {change.text}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted" style={isCompact && styles.fullLine}>
            {t('statistics.change.caption')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', padding: spacing.md, gap: 0 },
  value: { lineHeight: typography.figure.lineHeight },
  change: { columnGap: 0 },
  fullLine: { width: '100%' },
});
