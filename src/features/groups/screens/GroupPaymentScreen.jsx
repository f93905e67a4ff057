import { useTranslation } from 'react-i18next';

import { Card, FormScreen, FormSkeleton, QueryContent, SaveForm, Text } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildGroupAction, useGroupQuery } from '../../../queries/groups';
import { useToday } from '../../../session/useToday';
import { sumAmounts } from '../../../utils/amounts';
import { ChangeNotice } from '../../billing/components/ChangeNotices';
import { DepositShortcuts } from '../../billing/components/DepositShortcuts';
import { PaymentFields } from '../../billing/components/PaymentFields';
import { createPaymentSchema, getNewPaymentValues } from '../../billing/paymentForm';
import { GroupBalance } from '../components/GroupBalance';
import { findPayer, listCurrentMembers, mergeOptions } from '../memberActions';

export function GroupPaymentScreen({ route }) {
  const { t } = useTranslation();
  const groupQuery = useGroupQuery(route.params.groupId);
  return (
    <FormScreen title={t('payments.formTitle')} subtitle={groupQuery.data?.name}>
      <QueryContent query={groupQuery} skeleton={<FormSkeleton cardCount={1} fieldCount={4} />}>
        {(group) => <GroupPaymentForm group={group} />}
      </QueryContent>
    </FormScreen>
  );
}

/** Returns the fields of one reservation from which DepositShortcuts calculates a deposit. */
function mergeMembers(group) {
  const members = listCurrentMembers(group);
  return {
    status: members[0].status,
    balance: group.balance,
    payments: members.flatMap((member) => member.payments),
    totalPrice: sumAmounts(members.map((member) => member.totalPrice)),
    nightPrices: [sumAmounts(members.map((member) => member.nightPrices[0]))],
    requestedDeposit: mergeOptions(group)?.requestedDeposit,
  };
}

function GroupPaymentForm({ group }) {
  const { t } = useTranslation();
  const { balance, currency } = group;
  const mutationForm = useMutationForm({
    schema: createPaymentSchema(currency),
    defaultValues: getNewPaymentValues(
      { balance, payments: findPayer(group).payments },
      useToday(),
    ),
    ...buildGroupAction(group.id, 'payments'),
  });
  const { form, mutation } = mutationForm;
  return (
    <SaveForm
      {...mutationForm}
      successMessage={t('payments.saved', { context: mutation.variables?.kind })}
    >
      <ChangeNotice value={balance} message={t('bill.changes.amount')} mutations={[mutation]} />
      <Card>
        <GroupBalance group={group} />
        <Text variant="secondary" color="textSecondary">
          {t('groups.paymentHint')}
        </Text>
      </Card>
      <Card>
        <PaymentFields form={form} currency={currency} channelKind={findPayer(group).channelKind}>
          <DepositShortcuts form={form} reservation={mergeMembers(group)} fillsNote />
        </PaymentFields>
      </Card>
    </SaveForm>
  );
}
