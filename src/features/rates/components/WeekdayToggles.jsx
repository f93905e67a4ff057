import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { createStyles, radii, sizes } from '../../../theme';
import { formatWeekday } from '../../../utils/dateFormats';
import { toggleItem } from '../bulkEditForm';
import { WEEKDAY_PRESETS } from '../weekdays';

export function WeekdayToggles({ weekdays, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function toggleWeekday(weekday) {
    playSelectionHaptic();
    onChange(toggleItem(weekdays, weekday).sort());
  }

  return (
    <View role="group" aria-label={t('bulkEdit.weekdays')} style={styles.row}>
      {WEEKDAY_PRESETS.all.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'weekdayLong')}
            onPress={() => toggleWeekday(weekday)}
            style={styles.touchTarget}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'green' : 'textSecondary'}>
                {formatWeekday(weekday, 'weekdayInitial')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -2 },
  touchTarget: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '100%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tints.green.background },
}));
