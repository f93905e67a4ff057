import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row } from '../../../components';
import { formatAmountText } from '../../../utils/amounts';
import { listDepositOptions } from '../paymentForm';

/** Chips that fill the field `amount` of `form` with a usual deposit, and with `fillsNote` an empty `note`. */
export function DepositShortcuts({ form, reservation, fillsNote = false }) {
  const { t } = useTranslation();
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const options = listDepositOptions(reservation);
  if (options.length === 0) return null;

  function chooseDeposit(amount) {
    form.setValue('amount', formatAmountText(amount), { shouldDirty: true, shouldValidate: true });
    if (fillsNote && !form.getValues('note')) form.setValue('note', t('payments.deposit'));
  }

  return (
    <Field label={t('payments.deposit')}>
      <Row isWrapping>
        {options.map(({ label, amount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={amountText === formatAmountText(amount)}
            onPress={() => chooseDeposit(amount)}
          />
        ))}
      </Row>
    </Field>
  );
}
