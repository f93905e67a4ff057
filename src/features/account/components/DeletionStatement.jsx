import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Notice, SectionHeader } from '../../../components';
import { useCurrentUser } from '../../../stores/sessionStore';
import { DeletedPropertyRow } from '../../properties/components/DeletedPropertyRow';

export function DeletionStatement({ preview: { deletedProperties, retainedProperties } }) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  return (
    <>
      <Notice
        tint="amber"
        title={t('account.deletion.warning')}
        message={deletedProperties.length > 0 && t('account.deletion.transferHint')}
      />
      <SectionHeader title={t('account.deletion.deletedTitle')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="account-outline" tint="red" />}
          title={t('account.deletion.accountTitle')}
          subtitle={email}
        />
        {deletedProperties.map((property) => (
          <DeletedPropertyRow key={property.id} {...property} />
        ))}
      </ListCard>
      {retainedProperties.length > 0 && (
        <>
          <SectionHeader title={t('account.deletion.retainedTitle')} />
          <ListCard>
            {retainedProperties.map((property) => (
              <ListRow
                key={property.id}
                leading={<IconTile icon="home-city-outline" />}
                title={property.name}
                subtitle={t('account.deletion.retainedProperty')}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
