import { useTranslation } from 'react-i18next';

import {
  FormSkeleton,
  IconTile,
  ListRow,
  QueryContent,
  ScreenScrollView,
  SettingsGroup,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useRetentionQuery } from '../../../queries/registration';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { formatDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { GuestBookExportCard } from '../components/GuestBookExportCard';
import { RetentionCard } from '../components/RetentionCard';

export function GuestBookScreen() {
  const { t } = useTranslation();
  const retentionQuery = useRetentionQuery();
  const refreshControl = useRefreshControl(retentionQuery.refetch);
  return (
    <PropertyScreen title={t('guestBook.title')} dataUpdatedAt={retentionQuery.dataUpdatedAt}>
      <QueryContent query={retentionQuery} skeleton={<FormSkeleton fieldCount={3} />}>
        {(retention) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <RetentionCard retention={retention} />
            <GuestBookExportCard />
            <DeletionRecordsGroup records={retention.deletionRecords} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </PropertyScreen>
  );
}

function DeletionRecordsGroup({ records }) {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <SettingsGroup title={t('retention.records')}>
      {records.map(({ id, lastYear, guestCount, bookerCount, userName, createdAt }) => (
        <ListRow
          key={id}
          leading={<IconTile icon="file-check-outline" tint="grey" />}
          title={t('retention.record', { count: guestCount, year: lastYear })}
          subtitle={joinDetails(
            bookerCount > 0 && t('retention.recordBookers', { count: bookerCount }),
            userName,
            formatDate(createdAt, 'dayMonthWithYear'),
          )}
        />
      ))}
    </SettingsGroup>
  );
}
