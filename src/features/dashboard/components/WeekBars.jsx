import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { createStyles, fonts, MAX_BAR_FONT_SCALE } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { formatPercentage, roundHalfUp } from '../../../utils/numberFormats';

const MAX_BAR_HEIGHT = 26;
const MIN_BAR_HEIGHT = 2;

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
        const height = Math.max((MAX_BAR_HEIGHT * occupancyPct) / 100, MIN_BAR_HEIGHT);
        const textProps = {
          variant: 'small',
          color: isSelected ? 'primary' : 'textMuted',
          maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
          style: isSelected && styles.selectedText,
        };
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'full')}, ${formatPercentage(occupancyPct, 0)}`}
            onPress={() => selectDate(date)}
            style={styles.day}
          >
            <Text {...textProps}>{roundHalfUp(occupancyPct, 0)}</Text>
            <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            <Text {...textProps}>{formatDate(date, 'weekday').slice(0, 2)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  week: { flexDirection: 'row', minHeight: 58 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { width: '78%', borderRadius: 5, backgroundColor: colors.chartSoft },
  selectedBar: { backgroundColor: colors.primary },
  selectedText: { fontFamily: fonts.bold },
}));
