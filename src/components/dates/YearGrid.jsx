import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormats';
import { shiftMonth } from '../../utils/dates';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The twelve months of the year that `selectedMonth` is in. */
export function YearGrid({ selectedMonth, onMonthPress }) {
  const styles = useStyles();
  const january = `${selectedMonth.slice(0, 4)}-01-01`;
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(january, index));
  return (
    <View style={styles.grid}>
      {months.map((month) => (
        <Touchable
          key={month}
          aria-label={formatDate(month, 'monthYear')}
          onPress={() => onMonthPress(month)}
          style={[styles.month, month === selectedMonth && styles.selected]}
        >
          <Text variant="title" color={month === selectedMonth ? 'green' : 'text'}>
            {formatDate(month, 'month')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    height: sizes.touchTarget + spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.tints.green.background },
}));
