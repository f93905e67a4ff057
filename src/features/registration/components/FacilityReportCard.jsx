import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  ListCard,
  Notice,
  SectionHeader,
  StatusPill,
  Text,
  ValueRow,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numberFormats';
import { REPORT_FIGURES } from '../codeLists';

/** One of the `reports` of a MonthOverview. `action` is shown below the figures. */
export function FacilityReportCard({ overview, report, action }) {
  const { t } = useTranslation();
  const { correction } = report;

  function describeChange(name) {
    if (!correction || correction[name] === report[name]) return undefined;
    return t('monthlyReport.currentFigure', { figure: formatNumber(correction[name]) });
  }

  return (
    <ListCard>
      <Column gap="xs" style={styles.row}>
        <SectionHeader
          title={t('monthlyReport.facility', { facilityId: report.facilityId })}
          action={<ReportPill overview={overview} report={report} />}
        />
        <Text variant="secondary" color="textSecondary">
          {t(`monthlyReport.statuses.${report.operatingStatus}`)}
        </Text>
        {correction && (
          <View style={styles.notice}>
            <Notice
              tint="amber"
              message={t('monthlyReport.outdatedMessage', { date: formatDate(report.sentAt) })}
            />
          </View>
        )}
      </Column>
      {REPORT_FIGURES.map((name) => (
        <ValueRow
          key={name}
          title={t(`monthlyReport.${name}`)}
          subtitle={describeChange(name)}
          value={formatNumber(report[name])}
        />
      ))}
      {action && <View style={styles.row}>{action}</View>}
    </ListCard>
  );
}

function ReportPill({ overview, report }) {
  const { t } = useTranslation();
  const { sentAt, correction } = report;
  if (correction) return <StatusPill tint="amber" label={t('monthlyReport.outdated')} />;
  if (sentAt) {
    const label = t('monthlyReport.sentOn', { date: formatDate(sentAt) });
    return <StatusPill tint="green" icon="check" label={label} />;
  }
  if (!overview.hasEnded) return <StatusPill tint="grey" label={t('monthlyReport.inProgress')} />;
  const label = t('monthlyReport.dueOn', { date: formatDate(overview.dueDate) });
  return <StatusPill tint="amber" label={label} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  notice: { marginTop: spacing.sm },
});
