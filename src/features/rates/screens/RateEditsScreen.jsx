import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListCard,
  QueryContent,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useRateEditsQuery } from '../../../queries/rates';
import { useUnitsQuery } from '../../../queries/units';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { RateEditRow } from '../components/RateEditRow';

export function RateEditsScreen() {
  const { t } = useTranslation();
  const editsQuery = useRateEditsQuery();
  const { data: units = [] } = useUnitsQuery();
  const refreshControl = useRefreshControl(editsQuery.refetch);
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={4} />
    </Skeleton>
  );

  function renderEdits({ items: edits }) {
    if (edits.length === 0) {
      return (
        <EmptyState
          icon="history"
          title={t('rateEdits.emptyTitle')}
          message={t('rateEdits.emptyMessage')}
        />
      );
    }
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <Text variant="secondary" color="textSecondary">
          {t('rateEdits.message')}
        </Text>
        <ListCard>
          {edits.map((edit) => (
            <RateEditRow key={edit.id} edit={edit} units={units} />
          ))}
        </ListCard>
      </ScreenScrollView>
    );
  }

  return (
    <PropertyScreen title={t('rateEdits.title')} dataUpdatedAt={editsQuery.dataUpdatedAt}>
      <QueryContent query={editsQuery} skeleton={skeleton}>
        {renderEdits}
      </QueryContent>
    </PropertyScreen>
  );
}
