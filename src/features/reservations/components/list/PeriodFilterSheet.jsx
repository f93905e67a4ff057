import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, DateRangeSheet, Row, SegmentedControl } from '../../../../components';
import { useToday } from '../../../../session/useToday';
import { listPeriodPresets } from '../../listFilters';

const DATE_FIELDS = ['arrival', 'departure', 'created'];

/** Picks `{ dateField, from, to }` from a preset or on the calendar. `period` can be null. */
export function PeriodFilterSheet({ isOpen, onClose, title, period, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [draftDateField, setDraftDateField] = useState(null);
  const dateField = draftDateField ?? period?.dateField ?? 'arrival';

  function closeSheet() {
    setDraftDateField(null);
    onClose();
  }

  function renderPreset({ name, from, to }) {
    const isSelected = from === period?.from && to === period?.to;
    return (
      <Chip
        key={name}
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        label={t(`reservations.filters.presets.${name}`)}
        onPress={() => {
          onChange({ dateField, from, to });
          closeSheet();
        }}
      />
    );
  }

  return (
    <DateRangeSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      kind="period"
      today={today}
      value={period && { startDate: period.from, endDate: period.to }}
      onChange={({ startDate, endDate }) => onChange({ dateField, from: startDate, to: endDate })}
    >
      <SegmentedControl
        label={t('reservations.filters.dateField')}
        options={DATE_FIELDS.map((value) => ({
          value,
          label: t(`reservations.filters.dateFields.${value}`),
        }))}
        value={dateField}
        onChange={setDraftDateField}
      />
      <Row role="radiogroup" aria-label={title} isWrapping>
        {listPeriodPresets(dateField, today).map(renderPreset)}
      </Row>
    </DateRangeSheet>
  );
}
