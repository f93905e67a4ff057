import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A reservation's main guest, with a button to the profile if the guest has one. */
export function MainGuestHeading({ reservation: { mainGuestName, contactId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('GuestProfile', { contactId });
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="header" onPress={contactId ? openProfile : undefined}>
        {mainGuestName}
      </Text>
      {contactId && (
        <IconButton
          icon="chevron-right"
          label={t('contacts.openProfile')}
          onPress={openProfile}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', columnGap: 0 },
  button: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
});
