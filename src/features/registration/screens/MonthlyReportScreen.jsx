import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomBar,
  Button,
  QueryContent,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
  SkeletonValueRow,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useMonthlyReportQuery } from '../../../queries/registration';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { useToday } from '../../../session/useToday';
import { spacing } from '../../../theme';
import { getMonthStart, shiftMonth } from '../../../utils/dates';
import { FacilityReportCard } from '../components/FacilityReportCard';
import { MonthStepper } from '../components/MonthStepper';
import { MonthTaxCard } from '../components/MonthTaxCard';

export function MonthlyReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentMonth = getMonthStart(useToday());
  const [month, setMonth] = useState(route.params?.month ?? shiftMonth(currentMonth, -1));
  const reportQuery = useMonthlyReportQuery(month);
  const refreshControl = useRefreshControl(reportQuery.refetch);

  function renderReviewButton(report) {
    return (
      <Button
        label={report.sentAt ? t('monthlyReport.correct') : t('monthlyReport.review')}
        variant={report.sentAt && !report.correction ? 'tinted' : 'primary'}
        requiresConnection
        onPress={() => navigation.navigate('MonthlyReportForm', { month, report })}
      />
    );
  }

  function renderOverview(overview) {
    const { reports, hasEnded, touristTax } = overview;
    const hasOneFacility = reports.length === 1;
    return (
      <>
        <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          {reports.map((report) => (
            <FacilityReportCard
              key={report.facilityId}
              overview={overview}
              report={report}
              action={hasEnded && !hasOneFacility && renderReviewButton(report)}
            />
          ))}
          <MonthTaxCard tax={touristTax} />
        </ScreenScrollView>
        {hasEnded && hasOneFacility && <BottomBar>{renderReviewButton(reports[0])}</BottomBar>}
      </>
    );
  }

  return (
    <PropertyScreen title={t('monthlyReport.title')} dataUpdatedAt={reportQuery.dataUpdatedAt}>
      <MonthStepper
        month={month}
        lastMonth={currentMonth}
        onChange={setMonth}
        style={styles.stepper}
      />
      <QueryContent
        query={reportQuery}
        skeleton={
          <Skeleton style={styles.content}>
            <SkeletonCard rowCount={5} RowComponent={SkeletonValueRow} />
            <SkeletonCard rowCount={5} RowComponent={SkeletonValueRow} />
          </Skeleton>
        }
      >
        {renderOverview}
      </QueryContent>
    </PropertyScreen>
  );
}

const styles = StyleSheet.create({ stepper: { padding: spacing.sm }, content: { paddingTop: 0 } });
