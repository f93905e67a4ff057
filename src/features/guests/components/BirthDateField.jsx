import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import { useToday } from '../../../session/useToday';
import { getDatePlaceholder, insertDateSeparators, parseDateText } from '../dateText';
import { calculateAge } from '../guestForm';

/** Shows the age under a complete date, which makes a mistyped year obvious. */
export function BirthDateField({ control, name, ...props }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ control, name });
  const birthDate = parseDateText(field.value);
  const hasAge = birthDate !== null && birthDate <= today;
  const age = hasAge && calculateAge(birthDate, today);
  return (
    <TextField
      control={control}
      name={name}
      hint={hasAge && t('guestForm.age', { count: age })}
      placeholder={getDatePlaceholder()}
      inputMode="numeric"
      autoComplete="off"
      onChangeText={(text) => field.onChange(insertDateSeparators(text))}
      {...props}
    />
  );
}
