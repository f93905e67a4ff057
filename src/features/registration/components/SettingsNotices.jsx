import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProblemNotice } from './ProblemNotice';
import { Notice } from '../../../components';

export function SettingsNotices({ settings }) {
  const { t } = useTranslation();
  const { account, uncancelledSerialNumbers, waitingCancellationCount } = settings;
  return (
    <>
      {account.stopProblem && <StopNotice settings={settings} />}
      {waitingCancellationCount > 0 && (
        <Notice
          tint="amber"
          message={t('registration.cancellation.waitingCount', { count: waitingCancellationCount })}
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

function StopNotice({ settings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, unconfirmedFacilities } = settings;

  function buildConfirmAction(facility) {
    return {
      label:
        unconfirmedFacilities.length === 1
          ? t('registration.restore.action')
          : t('registration.restore.facilityAction', facility),
      onPress: () => navigation.navigate('SerialNumberForm', { facility }),
    };
  }

  const editAction = {
    label: t('registration.stopped.action'),
    onPress: () => navigation.navigate('RegistrationAccountForm', { account }),
  };
  const isRestored = account.stopProblem === 'database_restored';
  return (
    <ProblemNotice
      failure={{ registrationProblem: account.stopProblem }}
      title={t('registration.stopped.title')}
      hint={!isRestored && t('registration.stopped.hint')}
      actions={isRestored ? unconfirmedFacilities.map(buildConfirmAction) : [editAction]}
    />
  );
}
