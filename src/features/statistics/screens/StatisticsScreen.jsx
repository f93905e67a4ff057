import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, ScreenScrollView } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useStatisticsQuery } from '../../../queries/statistics';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { CustomPeriodSheet } from '../components/CustomPeriodSheet';
import { ExportButton } from '../components/ExportButton';
import { GlossaryButton } from '../components/GlossaryButton';
import { PeriodSelector } from '../components/PeriodSelector';
import { StatisticsReport } from '../components/StatisticsReport';
import { StatisticsSkeleton } from '../components/StatisticsSkeleton';
import { buildPresetPeriods } from '../periods';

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
              // `key` resets the selected day or slice when `period` changes.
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

/** `mode` is "thisMonth", "lastMonth" or "custom". The two months follow the property's date. */
function usePeriodSelection() {
  const today = useToday();
  const [{ mode, customPeriod }, setSelection] = useState({ mode: 'thisMonth' });
  return {
    mode,
    period: customPeriod ?? buildPresetPeriods(today)[mode],
    selectMonth: (monthMode) => setSelection({ mode: monthMode }),
    selectCustomPeriod: (period) => setSelection({ mode: 'custom', customPeriod: period }),
  };
}
