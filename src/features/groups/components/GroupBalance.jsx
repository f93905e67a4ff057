import { BalanceSummary } from '../../billing/components/BalanceSummary';

export function GroupBalance({ group }) {
  const collectedStays = group.reservations.filter((member) => member.channelAmount > 0);
  const channelName = [...new Set(collectedStays.map((member) => member.channelName))].join(', ');
  return <BalanceSummary reservation={{ ...group, channelName }} />;
}
