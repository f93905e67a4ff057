import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Divider, MonthGrid, Sheet, Text, TextButton } from '../../../components';
import { MONTH_GRID_HEIGHT } from '../../../components/dates/MonthGrid';
import { playSelectionHaptic } from '../../../device/haptics';
import { useToday } from '../../../session/useToday';
import { sizes, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { getMonthStart, shiftMonth } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeRangeError } from '../bulkEditForm';
import { describeRanges } from '../bulkEditMessages';
import { countRangeDays, mergeRanges } from '../dateRanges';

const MONTH_COUNT = 48;
const EARLIER_MONTH_STEP = 3;
const TITLE_HEIGHT = 40;
const MONTH_HEIGHT = TITLE_HEIGHT + MONTH_GRID_HEIGHT;

/** Picks any number of ranges from a scrolling list of months, with two taps for each. */
export function DateRangesSheet({ isOpen, onClose, ranges, onChange }) {
  const { t } = useTranslation();

  function confirmRanges(newRanges) {
    onChange(newRanges);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('bulkEdit.dates')}
      isFullHeight
      isContentDraggable={false}
    >
      <DateRangesPicker initialRanges={ranges} onConfirm={confirmRanges} />
    </Sheet>
  );
}

function DateRangesPicker({ initialRanges, onConfirm }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const [ranges, setRanges] = useState(initialRanges);
  // The first tap of a range that has no end yet.
  const [anchorDate, setAnchorDate] = useState(null);
  const findRange = (date) => ranges.find(({ from, to }) => from <= date && date <= to);

  function addRangeUpTo(date) {
    const [from, to] = [anchorDate, date].sort();
    return mergeRanges([...ranges, { from, to }]);
  }

  function pressDay(date) {
    playSelectionHaptic();
    const pressedRange = findRange(date);
    if (anchorDate) setRanges(addRangeUpTo(date));
    else if (pressedRange) setRanges(ranges.filter((range) => range !== pressedRange));
    setAnchorDate(anchorDate || pressedRange ? null : date);
  }

  function getHighlight(date) {
    if (date === anchorDate) return { startDate: date };
    const range = findRange(date);
    return { startDate: range?.from, endDate: range?.to };
  }

  function describeNextStep() {
    if (anchorDate) return t('bulkEdit.pickLastDay', { date: formatDate(anchorDate) });
    return t(ranges.length === 0 ? 'bulkEdit.pickFirstDay' : 'bulkEdit.pickMoreDays');
  }

  const rangeError = describeRangeError(ranges);
  const summary =
    ranges.length > 0 &&
    joinDetails(t('common.dayCount', { count: countRangeDays(ranges) }), describeRanges(ranges));
  return (
    <>
      <MonthList
        today={today}
        initialDate={[today, ...initialRanges.map(({ from }) => from)].sort()[0]}
        getHighlight={getHighlight}
        onDayPress={pressDay}
      />
      <Column gap="sm" style={{ paddingBottom: insets.bottom + spacing.lg }}>
        <Divider />
        <Column aria-live="polite">
          {summary && <Text variant="title">{summary}</Text>}
          <Text variant="secondary" color={rangeError ? 'danger' : 'textSecondary'}>
            {rangeError ?? describeNextStep()}
          </Text>
        </Column>
        <Button
          label={t('common.done')}
          onPress={() => onConfirm(anchorDate ? addRangeUpTo(anchorDate) : ranges)}
        />
      </Column>
    </>
  );
}

function getMonthLayout(_months, index) {
  return { length: MONTH_HEIGHT, offset: sizes.touchTarget + index * MONTH_HEIGHT, index };
}

/** It starts at `initialDate`, because an opening sheet can reset `initialScrollIndex` to a blank. */
function MonthList({ initialDate, ...gridProps }) {
  const { t } = useTranslation();
  const [firstMonth, setFirstMonth] = useState(getMonthStart(initialDate));
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => shiftMonth(firstMonth, index));

  function renderMonth({ item: month }) {
    return (
      <View style={styles.month}>
        <View style={styles.title}>
          <Text role="heading" variant="section">
            {formatDate(month, 'monthYear')}
          </Text>
        </View>
        <MonthGrid month={month} {...gridProps} />
      </View>
    );
  }

  return (
    <BottomSheetFlatList
      key={firstMonth}
      data={months}
      keyExtractor={(month) => month}
      renderItem={renderMonth}
      ListHeaderComponent={
        <TextButton
          icon="chevron-up"
          label={t('bulkEdit.earlierMonths')}
          onPress={() => setFirstMonth(shiftMonth(firstMonth, -EARLIER_MONTH_STEP))}
        />
      }
      getItemLayout={getMonthLayout}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  month: { height: MONTH_HEIGHT },
  title: { height: TITLE_HEIGHT, justifyContent: 'center' },
});
