import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProblemNotice } from './ProblemNotice';
import { Notice } from '../../../components';

export function SettingsNotices({ settings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, uncancelledSerialNumbers } = settings;
  const editAction = {
    label: t('registration.stopped.action'),
    onPress: () => navigation.navigate('RegistrationAccountForm', { account }),
  };
  return (
    <>
      {account.stopProblem && (
        <ProblemNotice
          failure={{ registrationProblem: account.stopProblem }}
          title={t('registration.stopped.title')}
          hint={t('registration.stopped.hint')}
          actions={[editAction]}
        />
      )}
      {account.isCertificateExpiring && !account.stopProblem && (
        <Notice tint="amber" message={t('registration.certificateExpiring')} />
      )}
      {uncancelledSerialNumbers.length > 0 && (
        <Notice
          tint="amber"
          message={t('registration.uncancelled', {
            count: uncancelledSerialNumbers.length,
            numbers: uncancelledSerialNumbers.join(', '),
          })}
        />
      )}
    </>
  );
}
