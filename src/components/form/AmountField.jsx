import { getCurrencySymbol } from '../../utils/numberFormats';
import { Text } from '../Text';
import { TextField } from './TextField';

/** The value is the typed text. `createAmountSchema` converts it to a decimal string. */
export function AmountField({ currency, ...props }) {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      leading={
        <Text aria-hidden variant="title" color="textMuted">
          {getCurrencySymbol(currency)}
        </Text>
      }
      {...props}
    />
  );
}
