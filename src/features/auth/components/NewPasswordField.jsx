import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../components';

export function NewPasswordField(props) {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="newPassword"
      label={t('auth.newPassword')}
      hint={t('auth.newPasswordHint')}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
