import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, ScreenScrollView } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useStatisticsViewQuery } from '../../../queries/statistics';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { BreakdownReport } from '../components/breakdown/BreakdownReport';
import { FilterChips, NO_FILTERS } from '../components/breakdown/FilterChips';
import { CustomPeriodSheet } from '../components/CustomPeriodSheet';
import { ExportButton } from '../components/ExportButton';
import { GlossaryButton } from '../components/GlossaryButton';
import { OutlookReport } from '../components/outlook/OutlookReport';
import { OverviewReport } from '../components/overview/OverviewReport';
import { PeriodSelector } from '../components/PeriodSelector';
import { StatisticsSkeleton, TableSkeleton } from '../components/StatisticsSkeleton';
import { ViewTabs } from '../components/ViewTabs';
import { buildPresetPeriods } from '../periods';
import { DEFAULT_SORT } from '../rankings';

const REPORTS = { overview: OverviewReport, outlook: OutlookReport, breakdown: BreakdownReport };
// How the reports are shown. It outlives a report, which a skeleton replaces for each new period.
const INITIAL_CHOICES = { figureName: 'revenue', unitDimension: 'unit', sort: DEFAULT_SORT };

export function StatisticsScreen() {
  const { t } = useTranslation();
  const { thisMonth } = buildPresetPeriods(useToday());
  const [view, setView] = useState('overview');
  // Until another period is chosen, the month follows the property's date.
  const [chosenPeriod, setPeriod] = useState(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const period = chosenPeriod ?? thisMonth;
  const query = useStatisticsViewQuery(view, period, filters);
  const refreshControl = useRefreshControl(query.refetch);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  useRefetchOnFocus(query);
  const openPeriodSheet = () => setIsPeriodSheetOpen(true);
  const Report = REPORTS[view];

  return (
    <Screen
      header={
        <>
          <PropertyHeader
            title={t('tabs.statistics')}
            left={<GlossaryButton />}
            right={<ExportButton period={period} />}
          />
          <ViewTabs views={Object.keys(REPORTS)} value={view} onChange={setView} />
        </>
      }
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <ScreenScrollView key={view} ref={scrollViewRef} refreshControl={refreshControl}>
        {view !== 'outlook' && (
          <PeriodSelector period={period} onChange={setPeriod} onCustomPress={openPeriodSheet} />
        )}
        {view === 'breakdown' && <FilterChips filters={filters} onChange={setFilters} />}
        <QueryContent
          query={query}
          skeleton={view === 'overview' ? <StatisticsSkeleton /> : <TableSkeleton />}
        >
          {(report) => (
            <Report
              report={report}
              period={period}
              filters={filters}
              choices={choices}
              onChoicesChange={(changes) => setChoices({ ...choices, ...changes })}
              onChoosePeriod={openPeriodSheet}
            />
          )}
        </QueryContent>
      </ScreenScrollView>
      <CustomPeriodSheet
        isOpen={isPeriodSheetOpen}
        onClose={() => setIsPeriodSheetOpen(false)}
        period={period}
        onChange={setPeriod}
      />
    </Screen>
  );
}
