import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  DateField,
  FormScreen,
  Icon,
  SaveForm,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { deleteTaxRate, saveTaxRate } from '../../../services/touristTax';
import { formatAmountText } from '../../../utils/amounts';
import { formatDate } from '../../../utils/dateFormats';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { useToday } from '../../properties/hooks/useToday';
import { TAX_CURRENCY } from '../codeLists';
import { DeleteButton } from '../components/DeleteButton';
import { taxRateSchema } from '../formSchemas';
import { sendWithPastStaysConfirmation } from '../pastStays';

const DEFAULT_PARTIAL_PCT = 50;

/** Edits the route parameter `rate`, whose date is fixed, or adds a rate without it. */
export function TaxRateFormScreen({ route }) {
  const { t } = useTranslation();
  const { rate, canDelete } = route.params ?? {};
  const propertyId = useCurrentProperty().id;
  const today = useToday();

  function saveRate(values) {
    return sendWithPastStaysConfirmation((confirmation) =>
      saveTaxRate({ propertyId, ...values, ...confirmation }),
    );
  }

  function deleteRate() {
    return sendWithPastStaysConfirmation((confirmation) => deleteTaxRate(rate.id, confirmation));
  }

  const editor = useMutationForm({
    schema: taxRateSchema,
    defaultValues: {
      amount: rate ? formatAmountText(rate.amount) : '',
      validFrom: rate?.validFrom ?? today,
      partialPct: String(rate?.partialPct ?? DEFAULT_PARTIAL_PCT),
    },
    mutationFn: saveRate,
  });
  const deletion = useMutation({ mutationFn: deleteRate });
  const { control } = editor.form;

  return (
    <FormScreen
      title={rate ? t('touristTax.rate.title') : t('touristTax.rate.add')}
      subtitle={
        rate && t('touristTax.rate.from', { date: formatDate(rate.validFrom, 'dayMonthWithYear') })
      }
    >
      <SaveForm
        {...editor}
        successMessage={t('touristTax.rate.saved')}
        isDeleted={deletion.isSuccess}
      >
        <Card>
          <AmountField
            control={control}
            name="amount"
            currency={TAX_CURRENCY}
            label={t('touristTax.rate.amount')}
            hint={t('touristTax.rate.amountHint')}
          />
          {!rate && (
            <DateField
              control={control}
              name="validFrom"
              label={t('touristTax.rate.validFrom')}
              hint={t('touristTax.rate.validFromHint')}
              today={today}
            />
          )}
          <TextField
            control={control}
            name="partialPct"
            label={t('touristTax.rate.partialPct')}
            hint={t('touristTax.rate.partialPctHint')}
            inputMode="numeric"
            selectTextOnFocus
            trailing={<Icon name="percent-outline" size={18} color="textMuted" />}
          />
        </Card>
        {canDelete && (
          <DeleteButton
            label={t('touristTax.rate.remove')}
            question={t('touristTax.rate.removeQuestion')}
            message={t('touristTax.rate.removeMessage')}
            mutation={deletion}
          />
        )}
      </SaveForm>
    </FormScreen>
  );
}
