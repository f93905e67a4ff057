import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Text, TextButton, Touchable } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useContactSuggestions } from '../../../queries/contacts';
import { createStyles, radii, spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { joinDetails } from '../../../utils/text';

export function ContactSuggestions({ typedName, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return useContactSuggestions(typedName).map((contact) => (
    <Touchable key={contact.id} onPress={() => onChoose(contact)}>
      <Row gap="md" style={styles.row}>
        <ContactDescription contact={contact} icon="history" tint="purple" />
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
      <ContactDescription contact={contact} icon="account-check" tint="green" />
      <TextButton label={t('contacts.undoSuggestion')} isInline onPress={onUndo} />
    </Row>
  );
}

/** The e-mail address or phone distinguishes people who have the same name. */
function ContactDescription({ contact, icon, tint }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { name, country, email, phone, earlierStayCount } = contact;
  return (
    <>
      {!isCompact && <IconTile icon={icon} tint={tint} />}
      <Column isFlexible>
        <Text variant="title">{appendCountryFlag(name, country)}</Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {joinDetails(t('contacts.earlierStayCount', { count: earlierStayCount }), email ?? phone)}
        </Text>
      </Column>
    </>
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
