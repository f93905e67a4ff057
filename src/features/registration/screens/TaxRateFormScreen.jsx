import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  DateField,
  DeleteButton,
  FormScreen,
  Icon,
  SaveForm,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildTaxRateCreation,
  buildTaxRateDeletion,
  buildTaxRateUpdate,
} from '../../../queries/registration';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { formatAmountText } from '../../../utils/amounts';
import { formatDate } from '../../../utils/dateFormats';
import { TAX_CURRENCY } from '../codeLists';
import { taxRateSchema } from '../formSchemas';

const DEFAULT_PARTIAL_PCT = 50;

/** Edits the route parameter `rate`, whose date is fixed, or adds a rate without it. */
export function TaxRateFormScreen({ route }) {
  const { t } = useTranslation();
  const { rate, canDelete } = route.params ?? {};
  const propertyId = useCurrentProperty().id;
  const today = useToday();

  const editor = useMutationForm({
    schema: taxRateSchema,
    defaultValues: {
      amount: rate ? formatAmountText(rate.amount) : '',
      validFrom: rate?.validFrom ?? today,
      partialPct: String(rate?.partialPct ?? DEFAULT_PARTIAL_PCT),
    },
    ...(rate ? buildTaxRateUpdate(rate.id) : buildTaxRateCreation(propertyId)),
  });
  const deletion = useWrite(buildTaxRateDeletion(rate?.id));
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
