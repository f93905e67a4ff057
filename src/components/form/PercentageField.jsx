import { Icon } from '../Icon';
import { TextField } from './TextField';

/** The value is the typed text. `percentageSchema` converts it to a decimal string. */
export function PercentageField(props) {
  return (
    <TextField
      placeholder="0"
      inputMode="decimal"
      selectTextOnFocus
      trailing={<Icon name="percent-outline" size={18} color="textMuted" />}
      {...props}
    />
  );
}
