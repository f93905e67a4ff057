import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '../../device/haptics';
import { sizes } from '../../theme';
import { formatDate } from '../../utils/dateFormats';
import { shiftDate } from '../../utils/dates';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DateSheet } from './DateSheet';

export function DateStepper({ date, today, maxDate, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatDate(date, 'weekdayDayMonth');
  const title = date === today ? t('dashboard.todayTitle', { date: dateText }) : dateText;

  function changeDate(nextDate) {
    playSelectionHaptic();
    onChange(nextDate);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('dashboard.previousDay')}
        onPress={() => changeDate(shiftDate(date, -1))}
      />
      <Touchable
        aria-label={t('dashboard.changeDate', { date: title })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit isCentered>
          {title}
        </Text>
        <Icon name="menu-down" color="text" />
      </Touchable>
      {date !== today && <Chip label={t('common.today')} onPress={() => changeDate(today)} />}
      <IconButton
        icon="chevron-right"
        label={t('dashboard.nextDay')}
        disabled={date === maxDate}
        onPress={() => changeDate(shiftDate(date, 1))}
      />
      <DateSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('datePicker.chooseDate')}
        value={date}
        today={today}
        maxDate={maxDate}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
