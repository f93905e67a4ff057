import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, PercentageField, RadioCards, SaveForm, SelectField } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBookingPageUpdate } from '../../../queries/bookingPage';
import { formatPercentageText } from '../../../utils/amounts';
import { percentageSchema } from '../../../utils/validation';
import { PageFormScreen } from '../components/PageFormScreen';
import {
  buildTranslatedShape,
  getTranslatedValues,
  TranslatedFields,
} from '../components/TranslatedFields';

const NOTICE_DAY_COUNTS = [0, 1, 2, 3, 5, 7, 14, 30];
const CANCELLATION_DAY_COUNTS = [1, 2, 3, 5, 7, 14, 30, 60];
const TEXT_FIELDS = [{ name: 'terms', maxLength: 8000, isMultiline: true }];

const rulesSchema = z.object({
  confirmsInstantly: z.boolean(),
  depositPct: percentageSchema,
  noticeDays: z.number(),
  freeCancellationDays: z.number().nullable(),
  ...buildTranslatedShape(TEXT_FIELDS),
});

export function BookingRulesScreen() {
  const { t } = useTranslation();
  return (
    <PageFormScreen title={t('bookingPage.rules.title')}>
      {(page) => <RulesForm page={page} />}
    </PageFormScreen>
  );
}

function RulesForm({ page }) {
  const { t } = useTranslation();
  const { confirmsInstantly, noticeDays, freeCancellationDays } = page;
  const mutationForm = useMutationForm({
    schema: rulesSchema,
    defaultValues: {
      confirmsInstantly,
      noticeDays,
      freeCancellationDays,
      depositPct: formatPercentageText(page.depositPct),
      ...getTranslatedValues(TEXT_FIELDS, page),
    },
    ...buildBookingPageUpdate(page.propertyId),
  });
  const { control } = mutationForm.form;
  const { field: confirmation } = useController({ control, name: 'confirmsInstantly' });

  /** The API accepts any number of days, so `storedCount` may not be one of `counts`. */
  function listDayOptions(name, counts, storedCount) {
    return [...new Set([...counts, storedCount ?? counts[0]])].map((count) => ({
      value: count,
      label: t(`bookingPage.rules.${name}${count === 0 ? 'SameDay' : 'Days'}`, { count }),
    }));
  }

  return (
    <SaveForm {...mutationForm} successMessage={t('bookingPage.saved')}>
      <Card title={t('bookingPage.rules.confirmation')}>
        <RadioCards
          label={t('bookingPage.rules.confirmation')}
          options={['onRequest', 'instant'].map((name) => ({
            value: name === 'instant',
            label: t(`bookingPage.rules.${name}`),
            description: t(`bookingPage.rules.${name}Hint`),
          }))}
          value={confirmation.value}
          onChange={confirmation.onChange}
        />
      </Card>
      <Card>
        <PercentageField
          control={control}
          name="depositPct"
          label={t('bookingPage.rules.deposit')}
          hint={t('bookingPage.rules.depositHint')}
        />
        <SelectField
          control={control}
          name="noticeDays"
          label={t('bookingPage.rules.notice')}
          options={listDayOptions('notice', NOTICE_DAY_COUNTS, noticeDays)}
        />
        <SelectField
          control={control}
          name="freeCancellationDays"
          label={t('bookingPage.rules.cancellation')}
          placeholder={t('bookingPage.rules.noFreeCancellation')}
          options={[
            { value: null, label: t('bookingPage.rules.noFreeCancellation') },
            ...listDayOptions('cancellation', CANCELLATION_DAY_COUNTS, freeCancellationDays),
          ]}
        />
      </Card>
      <TranslatedFields
        control={control}
        title={t('bookingPage.rules.termsTitle')}
        fields={TEXT_FIELDS}
        textKey="bookingPage.rules"
      />
    </SaveForm>
  );
}
