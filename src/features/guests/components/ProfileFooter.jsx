import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, ListCard, ListRow, TextButton } from '../../../components';
import { useDuplicatesQuery } from '../../../queries/contacts';
import { useHasPermission } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { spacing } from '../../../theme';

/** The likely duplicates and the rare actions. `onMerge(duplicate)` gets null to search for one. */
export function ProfileFooter({ contact, onMerge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const canErase = useHasPermission('manage_registration');
  const { data: duplicates = [] } = useDuplicatesQuery(contact.id);
  return (
    <Column gap="md" style={styles.footer}>
      {duplicates.length > 0 && (
        <ListCard>
          {duplicates.map((duplicate) => (
            <ListRow
              key={duplicate.id}
              leading={<Icon name="account-multiple-outline" size={22} color="purple" />}
              title={t('duplicates.question', { name: duplicate.name })}
              subtitle={t(`duplicates.reasons.${duplicate.reason}`)}
              accessory={
                <TextButton
                  label={t('duplicates.merge')}
                  requiresConnection
                  onPress={() => onMerge(duplicate)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ListRow
          leading={<Icon name="call-merge" size={22} />}
          title={t('duplicates.searchTitle')}
          disabled={isOffline}
          onPress={() => onMerge(null)}
        />
        {canErase && (
          <ListRow
            leading={<Icon name="shield-account-outline" size={22} />}
            title={t('personalData.open')}
            disabled={isOffline}
            onPress={() => navigation.navigate('PersonalData', { contactId: contact.id })}
          />
        )}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
