import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmAction, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildManualRegistration } from '../../../queries/registration';
import { useHasPermission } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { formatGuestName } from '../../../utils/guestList';
import { getCorrectionRoute, isSharedProblem } from '../problems';
import { ProblemNotice } from './ProblemNotice';

/** The failure of `guest`. A problem that several of `guests` share is shown under the last. */
export function GuestProblemNotice({ guest, guests }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageRegistration = useHasPermission('manage_registration');
  const markMutation = useWrite({
    ...buildManualRegistration(guest.id),
    onError: showToastForError,
  });
  const problem = guest.registrationProblem;
  const isShared = isSharedProblem(problem);
  const lastAffectedGuest = guests.findLast((other) => other.registrationProblem === problem);
  if (isShared && guest !== lastAffectedGuest) return null;

  async function confirmMarking() {
    const isConfirmed = await confirmAction({
      icon: 'shield-check-outline',
      title: t('registration.mark.title', { name: formatGuestName(guest) }),
      message: t('registration.mark.message'),
      confirmLabel: t('registration.mark.confirm'),
    });
    if (isConfirmed) markMutation.mutate();
  }

  const route = getCorrectionRoute(guest, { canManageRegistration });
  const actions = [
    route && {
      label: t(`registration.corrections.${route.name}`),
      onPress: () => navigation.navigate(route.name, route.params),
    },
    !isShared && { label: t('registration.mark.action'), onPress: confirmMarking },
  ];
  return (
    <View style={styles.container}>
      <ProblemNotice
        failure={guest}
        hint={isShared && t('registration.automaticRetry', { context: problem })}
        actions={actions.filter(Boolean)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
