import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, ListCard, SectionHeader, StatusPill, Text, ValueRow } from '../../../components';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numberFormats';
import { REPORT_FIGURES } from '../codeLists';

/** One of the `reports` of a MonthOverview. `action` is shown below the figures. */
export function FacilityReportCard({ overview, report, action }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Column gap="xs" style={styles.row}>
        <SectionHeader
          title={t('monthlyReport.facility', { facilityId: report.facilityId })}
          action={<ReportPill overview={overview} sentAt={report.sentAt} />}
        />
        <Text variant="secondary" color="textSecondary">
          {t(`monthlyReport.statuses.${report.operatingStatus}`)}
        </Text>
      </Column>
      {REPORT_FIGURES.map((name) => (
        <ValueRow
          key={name}
          title={t(`monthlyReport.${name}`)}
          value={formatNumber(report[name])}
        />
      ))}
      {action && <View style={styles.row}>{action}</View>}
    </ListCard>
  );
}

function ReportPill({ overview, sentAt }) {
  const { t } = useTranslation();
  if (sentAt) {
    const label = t('monthlyReport.sentOn', { date: formatDate(sentAt) });
    return <StatusPill tint="green" icon="check" label={label} />;
  }
  if (!overview.hasEnded) return <StatusPill tint="grey" label={t('monthlyReport.inProgress')} />;
  const label = t('monthlyReport.dueOn', { date: formatDate(overview.dueDate) });
  return <StatusPill tint="amber" label={label} />;
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
