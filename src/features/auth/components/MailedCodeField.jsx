import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';

export function MailedCodeField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.mailedCode.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
