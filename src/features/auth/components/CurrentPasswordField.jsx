import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../components';

export function CurrentPasswordField(props) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.password')}
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
