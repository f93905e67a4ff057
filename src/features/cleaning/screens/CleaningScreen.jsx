import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  HeaderButton,
  QueryContent,
  Screen,
  ScreenHeader,
  SegmentedControl,
  showToastForError,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SkeletonValueRow,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useHousekeepingQuery } from '../../../queries/housekeeping';
import { useCurrentProperty } from '../../../session/currentProperty';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { radii, sizes } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { buildListText, listDays } from '../cleaningList';
import { CleaningList } from '../components/CleaningList';
import { DaySummary } from '../components/DaySummary';

/** The cleaning list as a cleaner's first tab. */
export function RoomsScreen() {
  const { t } = useTranslation();
  return (
    <CleaningContent
      renderHeader={(right) => <PropertyHeader title={t('cleaning.tab')} right={right} />}
    />
  );
}

/** The cleaning list as the desk opens it. */
export function CleaningScreen() {
  const { t } = useTranslation();
  const { name } = useCurrentProperty();
  return (
    <CleaningContent
      renderHeader={(right) => (
        <ScreenHeader
          title={t('cleaning.title')}
          subtitle={name}
          left={<BackButton />}
          right={right}
        />
      )}
    />
  );
}

function CleaningContent({ renderHeader }) {
  const { t } = useTranslation();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState(null);
  const listQuery = useHousekeepingQuery();
  const refreshControl = useRefreshControl(listQuery.refetch);
  useRefetchOnFocus(listQuery);

  // A list that was cached yesterday has today as its second day.
  const days = listQuery.data ? listDays(listQuery.data) : [];
  const findDay = (date) => days.find((item) => item.date === date);
  const day = findDay(pickedDate) ?? findDay(today) ?? days[0];

  function describeDate(date) {
    if (date === today) return t('common.today');
    return date === shiftDate(today, 1)
      ? t('cleaning.tomorrow')
      : formatDate(date, 'weekdayDayMonth');
  }

  function renderList() {
    const header = (
      <>
        <SegmentedControl
          label={t('cleaning.day')}
          options={days.map(({ date }) => ({ value: date, label: describeDate(date) }))}
          value={day.date}
          onChange={(date) => setPickedDate(date === today ? null : date)}
        />
        <DaySummary day={day} />
      </>
    );
    return <CleaningList day={day} header={header} refreshControl={refreshControl} />;
  }

  return (
    <Screen
      header={renderHeader(day?.tasks.length > 0 && <ShareButton day={day} />)}
      dataUpdatedAt={listQuery.dataUpdatedAt}
    >
      <QueryContent
        query={listQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={sizes.touchTarget} radius={radii.control} />
            <SkeletonBlock height={76} radius={radii.card} />
            <SkeletonCard rowCount={5} RowComponent={SkeletonValueRow} />
          </Skeleton>
        }
      >
        {renderList}
      </QueryContent>
    </Screen>
  );
}

function ShareButton({ day }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const property = useCurrentProperty();
  return (
    <HeaderButton
      icon="share-variant-outline"
      label={t('cleaning.share')}
      onPress={() => sharing.shareText(buildListText(day, property)).catch(showToastForError)}
    />
  );
}
