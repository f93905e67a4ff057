import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, ScreenScrollView } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { PropertyHeader } from '../../properties/components/PropertyHeader';
import { CustomPeriodSheet } from '../components/CustomPeriodSheet';
import { ExportButton } from '../components/ExportButton';
import { GlossaryButton } from '../components/GlossaryButton';
import { PeriodSelector } from '../components/PeriodSelector';
import { StatisticsReport } from '../components/StatisticsReport';
import { StatisticsSkeleton } from '../components/StatisticsSkeleton';
import { usePeriodSelection } from '../hooks/usePeriodSelection';
import { useStatisticsQuery } from '../hooks/useStatisticsQuery';

export function StatisticsScreen() {
  const { t } = useTranslation();
  const { mode, period, selectMonth, selectCustomPeriod } = usePeriodSelection();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const statisticsQuery = useStatisticsQuery(period);
  const refreshControl = useRefreshControl(statisticsQuery.refetch);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  useRefetchOnFocus(statisticsQuery);
  const openPeriodSheet = () => setIsPeriodSheetOpen(true);

  return (
    <Screen
      header={
        <PropertyHeader
          title={t('tabs.statistics')}
          left={<GlossaryButton />}
          right={<ExportButton period={period} />}
        />
      }
      dataUpdatedAt={statisticsQuery.dataUpdatedAt}
    >
      <ScreenScrollView ref={scrollViewRef} refreshControl={refreshControl}>
        <PeriodSelector
          mode={mode}
          period={period}
          onMonthPress={selectMonth}
          onCustomPress={openPeriodSheet}
        />
        <QueryContent query={statisticsQuery} skeleton={<StatisticsSkeleton />}>
          {(statistics) => (
            <StatisticsReport
              // A selected day or slice belongs to one period.
              key={`${period.startDate}/${period.endDate}`}
              statistics={statistics}
              period={period}
              onChoosePeriod={openPeriodSheet}
            />
          )}
        </QueryContent>
      </ScreenScrollView>
      <CustomPeriodSheet
        isOpen={isPeriodSheetOpen}
        onClose={() => setIsPeriodSheetOpen(false)}
        period={period}
        onChange={selectCustomPeriod}
      />
    </Screen>
  );
}
