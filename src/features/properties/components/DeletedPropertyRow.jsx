import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';

/** Says what the deletion of a property takes with it. */
export function DeletedPropertyRow({ name, reservationCount, otherMemberCount }) {
  const { t } = useTranslation();
  const sentences = [t('account.deletion.propertyData')];
  if (reservationCount > 0) {
    sentences.push(t('account.deletion.reservations', { count: reservationCount }));
  }
  if (otherMemberCount > 0) {
    sentences.push(t('account.deletion.members', { count: otherMemberCount }));
  }
  return (
    <ListRow
      leading={<IconTile icon="home-city-outline" tint="red" />}
      title={name}
      subtitle={sentences.join('\n')}
    />
  );
}
