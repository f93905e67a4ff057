import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../device/haptics';
import { sizes } from '../../theme';
import { formatDate } from '../../utils/dateFormats';
import { getMonthStart, shiftMonth } from '../../utils/dates';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MONTH_GRID_HEIGHT, MonthGrid } from './MonthGrid';
import { YearGrid } from './YearGrid';

/**
 * A month with paging. Its title switches to the year's months, for distant dates. `renderMonth`
 * takes the props of MonthGrid.
 */
export function DatePicker({
  today,
  startDate,
  onDayPress,
  renderMonth = (props) => <MonthGrid {...props} />,
  ...gridProps
}) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonthStart(startDate ?? today));
  const [isYearView, setIsYearView] = useState(false);
  const monthsPerPage = isYearView ? 12 : 1;
  const title = formatDate(month, isYearView ? 'year' : 'monthYear');

  function openMonth(selectedMonth) {
    setMonth(selectedMonth);
    setIsYearView(false);
  }

  function selectDay(date) {
    playSelectionHaptic();
    onDayPress(date);
  }

  return (
    <View>
      <Row isSpread>
        <IconButton
          icon="chevron-left"
          label={isYearView ? t('datePicker.previousYear') : t('datePicker.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -monthsPerPage))}
        />
        <Touchable
          aria-label={t('datePicker.chooseMonth', { month: title })}
          aria-expanded={isYearView}
          onPress={() => setIsYearView(!isYearView)}
          style={styles.title}
        >
          <Text variant="section">{title}</Text>
          <Icon name={isYearView ? 'menu-up' : 'menu-down'} color="text" />
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={isYearView ? t('datePicker.nextYear') : t('datePicker.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, monthsPerPage))}
        />
      </Row>
      <View style={styles.page}>
        {isYearView ? (
          <YearGrid selectedMonth={month} onMonthPress={openMonth} />
        ) : (
          renderMonth({ month, today, startDate, onDayPress: selectDay, ...gridProps })
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  page: { height: MONTH_GRID_HEIGHT },
});
