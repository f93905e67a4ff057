import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Row, Text } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

function findHintName({ email, phone, internationalPhone }) {
  if (!email && !phone) return 'noContact';
  if (!email) return 'noEmail';
  if (!phone) return 'noPhone';
  return internationalPhone ? null : 'noCountryCode';
}

/** A way that the guest cannot be reached by is disabled, with the reason. */
export function SendButtons({ drafts, onMail, onOpenInApp }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const { email, phone, internationalPhone } = drafts;
  const hintName = findHintName(drafts);
  const options = [
    { medium: 'email', icon: 'email-outline', recipient: email },
    { medium: 'whatsapp', icon: 'whatsapp', recipient: internationalPhone },
    { medium: 'sms', icon: 'message-text-outline', recipient: phone },
  ];
  const mainOption = options.find(({ recipient }) => recipient);

  return (
    <Column gap="sm" style={{ paddingBottom: insets.bottom + spacing.md }}>
      <Row isSpread isWrapping>
        <Text variant="label" color="textSecondary">
          {t('messages.sendBy')}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(email, phone?.replaceAll(' ', '\u00a0'))}
        </Text>
      </Row>
      <Row>
        {options.map(({ medium, icon, recipient }) => (
          <Button
            key={medium}
            label={t(`messages.media.${medium}`)}
            icon={isCompact ? undefined : icon}
            variant={medium === mainOption?.medium ? 'primary' : 'tinted'}
            disabled={!recipient}
            onPress={() => (medium === 'email' ? onMail() : onOpenInApp(medium, recipient))}
            style={styles.button}
          />
        ))}
      </Row>
      {hintName && (
        <Text variant="caption" color="textMuted">
          {t(`messages.hints.${hintName}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs, gap: 6 },
});
