import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, ButtonRow } from '../../../components';
import { useToday } from '../../../session/useToday';
import { getPartySize } from '../../../utils/guestList';
import { getBalancingPayment } from '../../billing/paymentForm';
import { listEligibleMembers } from '../memberActions';

/** `actions` is the result of `useReservationActions`. `onMemberAction` takes a key of MEMBER_ACTIONS. */
export function GroupStepBar({ group, actions, onMemberAction, onSendLinks }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  function findNextStep() {
    const action = ['confirm', 'check-in'].find(
      (name) => listEligibleMembers(group, name).length > 0,
    );
    // Each unit has its own bill and tourist tax, so units check out one at a time.
    const departingMember = group.reservations.find(
      ({ status, departure }) => status === 'checked_in' && departure <= today,
    );
    if (departingMember) {
      return {
        label: t('groups.checkOut', { unitName: departingMember.unitName }),
        onPress: () => actions.checkOut(departingMember),
      };
    }
    if (action)
      return { label: t(`groups.actions.${action}.title`), onPress: () => onMemberAction(action) };
    return group.reservations.some(needsCheckInLink)
      ? { label: t('messages.sendCheckInLink'), onPress: onSendLinks }
      : null;
  }

  const step = findNextStep();
  const payment = getBalancingPayment(group.balance);
  if (!step && !payment) return null;

  return (
    <BottomBar>
      <ButtonRow>
        {payment && (
          <Button
            label={t('payments.record', { context: payment.kind })}
            variant={step ? 'tinted' : 'primary'}
            requiresConnection
            onPress={() => navigation.navigate('GroupPayment', { groupId: group.id })}
          />
        )}
        {step && <Button requiresConnection {...step} />}
      </ButtonRow>
    </BottomBar>
  );
}

function needsCheckInLink(member) {
  return (
    member.status === 'confirmed' &&
    member.guests.length + member.submittedGuestCount < getPartySize(member)
  );
}
