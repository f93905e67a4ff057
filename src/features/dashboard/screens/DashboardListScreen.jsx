import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Button,
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useDashboardQuery } from '../../../queries/dashboard';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { formatDate } from '../../../utils/dateFormats';
import { useReservationActions } from '../../reservations/hooks/useReservationActions';
import { FullStayList } from '../components/FullStayList';
import { describeEmptyList, getStayList } from '../stayLists';

/** All stays of one list of the Dashboard. The route parameters are `date` and `listName`. */
export function DashboardListScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { date, listName } = route.params;
  const property = useCurrentProperty();
  const today = useToday();
  const dashboardQuery = useDashboardQuery(date);
  const actions = useReservationActions();
  const refreshControl = useRefreshControl(dashboardQuery.refetch);

  function renderList(dashboard) {
    const list = getStayList(dashboard, listName, property);
    if (list.count === 0) {
      return (
        <EmptyState icon="check" title={describeEmptyList(listName, date === today)}>
          <Button label={t('common.done')} variant="tinted" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return <FullStayList list={list} actions={actions} refreshControl={refreshControl} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`dashboard.titles.${listName}`)}
          subtitle={formatDate(date, 'weekdayDayMonth')}
          left={<BackButton />}
        />
      }
      dataUpdatedAt={dashboardQuery.dataUpdatedAt}
    >
      <QueryContent
        query={dashboardQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={5} />
          </Skeleton>
        }
      >
        {renderList}
      </QueryContent>
      {actions.sheets}
    </Screen>
  );
}
