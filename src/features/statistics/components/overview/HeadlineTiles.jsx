import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '../../../../components';
import { playSelectionHaptic } from '../../../../device/haptics';
import { useToday } from '../../../../session/useToday';
import { HEADLINE_FIGURES } from '../../headlineFigures';
import { useDrillDown } from '../../hooks/useDrillDown';
import { formatPeriod, getPeriod } from '../../periods';
import { FigureTile, TileGrid } from '../FigureTile';

function getDirection(change) {
  if (change > 0) return { name: 'increase', icon: 'arrow-up' };
  if (change < 0) return { name: 'decrease', icon: 'arrow-down' };
  return { name: 'none', icon: 'equal' };
}

/** Returns null when there is nothing to compare `figure` with. */
function describeChange(figure, comparison) {
  const change = comparison?.[figure.changeField] ?? null;
  if (change === null) return null;
  return { ...getDirection(change), text: figure.formatChange(Math.abs(change)) };
}

/** A tile chooses the chart below. The chosen one opens its rows. */
export function HeadlineTiles({ statistics, period, selectedFigure, onSelect }) {
  const { openFigure } = useDrillDown(period);

  function pressTile(figure) {
    if (figure === selectedFigure) {
      openFigure(figure, statistics);
    } else {
      playSelectionHaptic();
      onSelect(figure);
    }
  }

  return (
    <Column gap="sm">
      <TileGrid>
        {HEADLINE_FIGURES.map((figure) => (
          <HeadlineTile
            key={figure.name}
            figure={figure}
            statistics={statistics}
            isSelected={figure === selectedFigure}
            onPress={() => pressTile(figure)}
          />
        ))}
      </TileGrid>
      {statistics.comparison && (
        <ComparisonNote comparison={statistics.comparison} period={period} />
      )}
    </Column>
  );
}

function HeadlineTile({ figure, statistics, isSelected, onPress }) {
  const { t } = useTranslation();
  const { comparison, currency } = statistics;
  const name = t(`statistics.figures.${figure.name}.name`);
  const value = (figure.formatRounded ?? figure.formatValue)(statistics[figure.field], currency);
  const change = describeChange(figure, comparison);
  const basis = comparison?.asOf ? 'sameTime' : 'final';
  const changeLabel =
    change && t(`statistics.change.${basis}.${change.name}`, { change: change.text });

  return (
    <FigureTile
      name={name}
      value={value}
      tint={figure.tint}
      isSelected={isSelected}
      accessory={
        change && (
          <Row style={styles.change}>
            <Icon name={change.icon} size={13} color={figure.tint} />
            <Text variant="captionStrong" color={figure.tint}>
              {change.text}
            </Text>
          </Row>
        )
      }
      aria-label={[name, value, changeLabel].filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      accessibilityHint={t(isSelected ? 'statistics.hints.openRows' : 'statistics.hints.showChart')}
      onPress={onPress}
    />
  );
}

function ComparisonNote({ comparison, period }) {
  const { t } = useTranslation();
  const today = useToday();

  function describeBasis() {
    if (!comparison.isComparable) return t('statistics.comparison.unknown');
    if (!comparison.asOf)
      return t('statistics.comparison.final', { previous: formatPeriod(getPeriod(comparison)) });
    const name = period.startDate < today ? 'started' : 'upcoming';
    const basis = t(`statistics.comparison.${name}`);
    return comparison.hasUndatedCancellations
      ? `${basis} ${t('statistics.undatedCancellations')}`
      : basis;
  }

  return (
    <Text variant="caption" color="textMuted" isCentered>
      {describeBasis()}
    </Text>
  );
}

const styles = StyleSheet.create({ change: { columnGap: 0 } });
