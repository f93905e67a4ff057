import { useTranslation } from 'react-i18next';

import { IconButton, IconTile, ListCard, ListRow, Notice } from '../../../components';
import { useToday } from '../../../session/useToday';
import { formatDate } from '../../../utils/dateFormats';
import { getFieldWarnings } from '../scanValues';

export function ScanNotices({ scan, onScanAgain }) {
  const { t } = useTranslation();
  const today = useToday();
  const warningCount = Object.keys(getFieldWarnings(scan)).length;
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="check-bold" />}
          title={t('scanner.scannedTitle')}
          subtitle={
            warningCount > 0
              ? t('scanner.scannedWithWarnings', { count: warningCount })
              : t('scanner.scannedMessage')
          }
          trailing={
            <IconButton
              icon="camera-retake-outline"
              label={t('scanner.scanAgain')}
              color="primary"
              onPress={onScanAgain}
            />
          }
        />
      </ListCard>
      {scan.expiryDate !== null && scan.expiryDate < today && (
        <Notice
          tint="amber"
          icon="calendar-alert-outline"
          title={t('scanner.expiredTitle')}
          message={t('scanner.expiredMessage', {
            date: formatDate(scan.expiryDate, 'dayLongMonthWithYear'),
          })}
        />
      )}
    </>
  );
}
