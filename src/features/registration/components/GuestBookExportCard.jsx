import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CsvDialectPicker,
  DateRangeSheet,
  ErrorNotice,
  Field,
  getDefaultCsvDialect,
  PickerButton,
} from '../../../components';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { fetchGuestBook } from '../../../services/registration';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { formatDateRange } from '../../../utils/dateFormats';

export function GuestBookExportCard() {
  const { t } = useTranslation();
  const propertyId = useCurrentProperty().id;
  const today = useToday();
  const [period, setPeriod] = useState({ startDate: `${today.slice(0, 4)}-01-01`, endDate: today });
  const [dialect, setDialect] = useState(getDefaultCsvDialect);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { shareFile, pendingRequest, error } = useFileSharing({
    fetchFile: (requestedPeriod) => fetchGuestBook(propertyId, requestedPeriod, dialect),
  });
  const label = t('guestBook.period');

  return (
    <Card title={t('guestBook.export')}>
      <Field label={label} hint={t('guestBook.exportHint')}>
        <PickerButton
          label={label}
          icon="calendar-outline"
          text={formatDateRange(period.startDate, period.endDate)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Field>
      <CsvDialectPicker value={dialect} onChange={setDialect} />
      <ErrorNotice error={error} />
      <Button
        label={t('guestBook.share')}
        icon="export-variant"
        variant="tinted"
        requiresConnection
        isLoading={pendingRequest !== null}
        onPress={() => shareFile(period)}
      />
      <DateRangeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        kind="period"
        today={today}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}
