import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DiscardGuard,
  ErrorNotice,
  FormLayout,
  FormScreen,
  SelectField,
  showSuccessToast,
  Text,
  TextField,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildMonthlyReportSubmission } from '../../../queries/registration';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatDate } from '../../../utils/dateFormats';
import { OPERATING_STATUSES, REPORT_FIGURES } from '../codeLists';
import { ProblemNotice } from '../components/ProblemNotice';
import { reportSchema } from '../formSchemas';

/** Reviews and sends the route parameter `report`, a FacilityReport of `month`. */
export function ReportFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { month, report } = route.params;
  const { facilityId, counted } = report;
  const figures = report.correction ?? report;
  const propertyId = useCurrentProperty().id;
  const { form, mutation, submitForm } = useMutationForm({
    schema: reportSchema,
    defaultValues: {
      operatingStatus: figures.operatingStatus,
      ...Object.fromEntries(REPORT_FIGURES.map((name) => [name, String(figures[name])])),
    },
    ...buildMonthlyReportSubmission({ propertyId, month, facilityId, counted }),
    onSuccess: () => showSuccessToast(t('monthlyReport.accepted')),
  });
  useAfterSuccess(mutation, () => navigation.goBack());

  function getHint() {
    if (report.correction) return t('monthlyReport.outdatedHint');
    return report.sentAt ? t('monthlyReport.correctionHint') : t('monthlyReport.reviewHint');
  }

  const footer = (
    <>
      {mutation.error?.code === 'report_not_accepted' ? (
        <ProblemNotice failure={mutation.error.details} />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      <Button
        label={t('monthlyReport.send')}
        icon="send-outline"
        requiresConnection
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormScreen title={t('monthlyReport.title')} subtitle={formatDate(month, 'monthYear')}>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <FormLayout footer={footer}>
        <Text variant="secondary" color="textSecondary">
          {getHint()}
        </Text>
        <Card title={t('monthlyReport.facility', { facilityId })}>
          <SelectField
            control={form.control}
            name="operatingStatus"
            label={t('monthlyReport.operatingStatus')}
            options={OPERATING_STATUSES.map((value) => ({
              value,
              label: t(`monthlyReport.statuses.${value}`),
            }))}
          />
          {REPORT_FIGURES.map((name) => (
            <TextField
              key={name}
              control={form.control}
              name={name}
              label={t(`monthlyReport.${name}`)}
              hint={t(`monthlyReport.hints.${name}`)}
              inputMode="numeric"
              selectTextOnFocus
            />
          ))}
        </Card>
      </FormLayout>
    </FormScreen>
  );
}
