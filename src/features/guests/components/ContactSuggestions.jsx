import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Text, TextButton, Touchable } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { joinDetails } from '../../../utils/text';
import { useContactSuggestions } from '../hooks/useContactQueries';

export function ContactSuggestions({ typedName, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return useContactSuggestions(typedName).map((contact) => (
    <Touchable key={contact.id} onPress={() => onChoose(contact)}>
      <Row gap="md" style={styles.row}>
        <IconTile icon="history" tint="purple" />
        <ContactDescription contact={contact} />
        <Text variant="title" color="primary">
          {t('contacts.useSuggestion')}
        </Text>
      </Row>
    </Touchable>
  ));
}

export function ChosenContact({ contact, onUndo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon="account-check" />
      <ContactDescription contact={contact} />
      <TextButton label={t('contacts.undoSuggestion')} isInline onPress={onUndo} />
    </Row>
  );
}

/** The e-mail address or phone distinguishes people who have the same name. */
function ContactDescription({ contact }) {
  const { t } = useTranslation();
  const { name, country, email, phone, earlierStayCount } = contact;
  return (
    <Column isFlexible>
      <Text variant="title" numberOfLines={1}>
        {appendCountryFlag(name, country)}
      </Text>
      <Text variant="secondary" color="textSecondary" numberOfLines={1}>
        {joinDetails(t('contacts.earlierStayCount', { count: earlierStayCount }), email ?? phone)}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    marginTop: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
