import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormats';
import { countDaysBetween } from '../../utils/dates';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The `kind` "stay" excludes `endDate`. The kinds "period" and "nights" include it. */
export function describeRangeLength(t, kind, startDate, endDate) {
  const dayDifference = countDaysBetween(startDate, endDate);
  const count = kind === 'stay' ? dayDifference : dayDifference + 1;
  return kind === 'period' ? t('common.dayCount', { count }) : t('common.nightCount', { count });
}

/**
 * Both ends of a range with its length between them. Either date can be null. With `onEndPress`,
 * the end date is a button.
 */
export function DateRangeSummary({ kind, startDate, endDate, onEndPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Row style={styles.summary}>
      <RangeEnd label={t(`datePicker.${kind}.start`)} date={startDate} />
      {endDate && (
        <View style={[styles.length, isCompact && styles.compactLength]}>
          <Text
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {describeRangeLength(t, kind, startDate, endDate)}
          </Text>
        </View>
      )}
      <RangeEnd
        label={t(`datePicker.${kind}.end`)}
        date={endDate}
        textStyle={styles.endText}
        onPress={endDate ? onEndPress : undefined}
      />
    </Row>
  );
}

function RangeEnd({ label, date, textStyle, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const dateColor = onPress ? 'primary' : 'text';
  return (
    <Container accessible onPress={onPress} hitSlop={spacing.md} style={styles.end}>
      <Text variant="caption" color="textMuted" style={textStyle}>
        {label}
      </Text>
      <Text
        variant="section"
        color={date ? dateColor : 'textMuted'}
        style={[textStyle, onPress && styles.pressableDate]}
      >
        {date ? formatDate(date, 'weekdayDayMonth') : t('datePicker.chooseDate')}
      </Text>
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  summary: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  length: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  // Positions the length between the labels, so that the dates get the full width.
  compactLength: {
    position: 'absolute',
    top: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  end: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
  pressableDate: { textDecorationLine: 'underline' },
  endText: { textAlign: 'right' },
}));
