import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, DateRangeField, Notice, OptionSheet, TextButton } from '../../../components';
import { useToday } from '../../../session/useToday';
import { isPeriodTooLong, MAX_DAY_COUNT } from '../bulkEditForm';
import { findPresetName, formatWeekdays, WEEKDAY_PRESETS } from '../weekdays';
import { WeekdayToggles } from './WeekdayToggles';

export function DaysCard({ control }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ control, name: 'weekdays' });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  return (
    <Card
      title={t('bulkEdit.days')}
      action={<PresetPicker weekdays={field.value} onChange={field.onChange} />}
    >
      <DateRangeField
        control={control}
        startName="from"
        endName="to"
        label={t('bulkEdit.dates')}
        kind="period"
        today={today}
      />
      {isPeriodTooLong({ from, to }) && (
        <Notice message={t('bulkEdit.periodTooLong', { maxDayCount: MAX_DAY_COUNT })} />
      )}
      <WeekdayToggles weekdays={field.value} onChange={field.onChange} />
      {from < today && <Notice tint="amber" message={t('bulkEdit.pastDays')} />}
    </Card>
  );
}

function PresetPicker({ weekdays, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const presetName = findPresetName(weekdays);
  const label = t(`bulkEdit.presets.${presetName ?? 'custom'}`);
  const options = Object.entries(WEEKDAY_PRESETS).map(([name, presetWeekdays]) => ({
    value: name,
    label: t(`bulkEdit.presets.${name}`),
    description: formatWeekdays(presetWeekdays),
  }));

  return (
    <>
      <TextButton
        isInline
        icon="menu-down"
        label={label}
        aria-label={`${t('bulkEdit.weekdays')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.presetButton}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('bulkEdit.weekdays')}
        options={options}
        value={presetName}
        onChange={(name) => onChange(WEEKDAY_PRESETS[name])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presetButton: { flexDirection: 'row-reverse', maxWidth: '100%' },
});
