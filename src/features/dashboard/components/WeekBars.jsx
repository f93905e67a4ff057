import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { createStyles, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { formatPercentage } from '../../../utils/numberFormats';

const BAR_MARGIN = 3;

export function WeekBars({ days, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectDate(date) {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <View role="radiogroup" aria-label={t('dashboard.occupancyByDay')} style={styles.week}>
      {days.map(({ date, occupancyPct }) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'full')}, ${formatPercentage(occupancyPct, 0)}`}
            onPress={() => selectDate(date)}
            style={styles.day}
          >
            <View style={[styles.track, isSelected && styles.selectedTrack]}>
              <View
                style={[
                  styles.fill,
                  isSelected && styles.selectedFill,
                  { height: `${occupancyPct}%` },
                ]}
              />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'primary' : 'textMuted'}
              isCentered
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  week: { flexDirection: 'row', marginHorizontal: -BAR_MARGIN },
  day: { flex: 1, paddingHorizontal: BAR_MARGIN, gap: spacing.xs },
  track: {
    height: 44,
    justifyContent: 'flex-end',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  selectedTrack: { backgroundColor: colors.tints.green.background },
  fill: { backgroundColor: colors.primaryMuted },
  selectedFill: { backgroundColor: colors.primary },
}));
