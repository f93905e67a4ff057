import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  Card,
  ChipField,
  DateField,
  FormLayout,
  IconTile,
  ListCard,
  ListRow,
  ReservationFormScreen,
  SegmentedControl,
  SubmitFooter,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useBillingProfileQuery } from '../../../queries/billDocuments';
import { useReservationQuery } from '../../../queries/reservations';
import { fetchBillPdf } from '../../../services/billDocuments';
import { useHasPermission } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { formatAmountText } from '../../../utils/amounts';
import { shiftDate } from '../../../utils/dates';
import { buildGuestLanguageOption, GUEST_LANGUAGES } from '../../../utils/guestLanguages';
import { choiceSchema } from '../../../utils/validation';
import { BillDetailsRow } from '../components/BillActions';
import { DepositShortcuts } from '../components/DepositShortcuts';
import { createPositiveAmountSchema, listDepositOptions } from '../paymentForm';

const DEPOSIT_DUE_DAY_COUNT = 7;

function createRequestSchema(currency) {
  return z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('bill'), language: choiceSchema.nullable() }),
    z.object({
      kind: z.literal('pro-forma'),
      language: choiceSchema.nullable(),
      amount: createPositiveAmountSchema(currency),
      dueDate: choiceSchema,
    }),
  ]);
}

function getRequestValues(reservation, today) {
  const { balance, arrival } = reservation;
  const [deposit] = listDepositOptions(reservation);
  const dueDate = shiftDate(today, DEPOSIT_DUE_DAY_COUNT);

  return {
    kind: 'bill',
    // The server then uses the guest's language.
    language: null,
    amount: formatAmountText(deposit?.amount ?? balance),
    dueDate: arrival >= today && arrival < dueDate ? arrival : dueDate,
  };
}

/** Shares the bill, or a pro forma for a deposit, as a PDF. */
export function BillPdfScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  return (
    <ReservationFormScreen title={t('billPdf.share')} reservationQuery={reservationQuery}>
      {(reservation) => <BillPdfForm reservation={reservation} />}
    </ReservationFormScreen>
  );
}

function BillPdfForm({ reservation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { sharing } = useDeviceServices();
  const canManageProperty = useHasPermission('manage_property');
  const { form, mutation, submitForm } = useMutationForm({
    schema: createRequestSchema(reservation.currency),
    defaultValues: getRequestValues(reservation, today),
    mutationFn: async ({ kind, ...params }) =>
      sharing.shareFile(await fetchBillPdf(reservation, kind, params)),
    changesData: false,
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const isProForma = kindField.value === 'pro-forma';

  return (
    <FormLayout
      footer={
        <SubmitFooter
          icon="share-variant-outline"
          label={t('billPdf.share')}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <Card>
        {(reservation.balance > 0 || isProForma) && (
          <SegmentedControl
            label={t('billPdf.kind')}
            options={['bill', 'pro-forma'].map((value) => ({
              value,
              label: t(`billPdf.kinds.${value}`),
            }))}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        )}
        {isProForma && (
          <>
            <AmountField
              control={control}
              name="amount"
              label={t('payments.amount')}
              currency={reservation.currency}
            />
            <DepositShortcuts form={form} reservation={reservation} />
            <DateField
              control={control}
              name="dueDate"
              label={t('billPdf.dueDate')}
              today={today}
              minDate={today}
            />
          </>
        )}
        <ChipField
          control={control}
          name="language"
          label={t('billPdf.language')}
          hint={t('billPdf.notAnInvoice')}
          options={[
            { value: null, label: t('billPdf.guestLanguage') },
            ...GUEST_LANGUAGES.map(buildGuestLanguageOption),
          ]}
        />
      </Card>
      <ListCard>
        <BillDetailsRow reservationId={reservation.id} />
        {canManageProperty && <BillingProfileRow />}
      </ListCard>
    </FormLayout>
  );
}

function BillingProfileRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useBillingProfileQuery();
  return (
    <ListRow
      leading={<IconTile icon="card-account-details-outline" />}
      title={t('billPdf.profile.title')}
      subtitle={profile && (profile.iban || t('billPdf.missingIban'))}
      onPress={() => navigation.navigate('BillingProfile')}
    />
  );
}
