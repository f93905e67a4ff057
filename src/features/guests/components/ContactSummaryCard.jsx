import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  IconButton,
  Row,
  StatusPill,
  StayNumberPill,
  Text,
} from '../../../components';
import { startCall } from '../../../components/contactLinks';
import { useFontScale } from '../../../hooks/useFontScale';
import { useCurrentProperty } from '../../../session/currentProperty';
import { createStyles, radii, spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { formatMoney, formatNumber, formatWholeMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';

const MIN_DETAILS_WIDTH = 160;

/** `onMessage` is left out for a guest who cannot be written to. */
export function ContactSummaryCard({ contact, onMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_DETAILS_WIDTH * useFontScale();
  const { name, country, phone, email } = contact;
  const language = contact.language ?? contact.defaultLanguage;
  return (
    <Card>
      <Row isSpread isWrapping style={styles.wrappingRow}>
        <Text role="heading" variant="header">
          {appendCountryFlag(name, country)}
        </Text>
        <ReturningPill contact={contact} />
      </Row>
      <Row isWrapping style={styles.wrappingRow}>
        <Column gap="xs" style={[styles.details, { flexBasis }]}>
          <Text variant="secondary" color="textSecondary" selectable>
            {joinDetails(phone, language && t(`guestLanguages.${language}`))}
          </Text>
          {email && (
            <Text variant="secondary" color="textSecondary" isSingleLine selectable>
              {email}
            </Text>
          )}
        </Column>
        <Row>
          {phone && (
            <ContactButton
              icon="phone-outline"
              label={t('contacts.call')}
              onPress={() => startCall(phone)}
            />
          )}
          {onMessage && (
            <ContactButton
              icon="message-text-outline"
              label={t('contacts.message')}
              onPress={onMessage}
            />
          )}
        </Row>
      </Row>
      <Totals contact={contact} />
    </Card>
  );
}

function ReturningPill({ contact: { currentStay, stayCount } }) {
  const { t } = useTranslation();
  if (currentStay?.isActive) return <StayNumberPill stayNumber={currentStay.stayNumber} />;
  return stayCount > 1 && <StatusPill tint="purple" icon="star" label={t('contacts.returning')} />;
}

function ContactButton(props) {
  return <IconButton color="primary" size={22} style={useStyles().button} {...props} />;
}

function Totals({ contact: { stayCount, nightCount, billTotal, amountDue } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useCurrentProperty();
  // `amountDue` is never rounded, and a rounded `billTotal` must not look smaller than it.
  const formatDue = amountDue % 1 === 0 ? formatWholeMoney : formatMoney;
  const formatTotal = billTotal - amountDue < 1 ? formatDue : formatWholeMoney;
  return (
    <Row gap="lg" isWrapping style={styles.totals}>
      <Total label={t('contacts.stays', { count: stayCount })} value={formatNumber(stayCount)} />
      <Total label={t('contacts.nights', { count: nightCount })} value={formatNumber(nightCount)} />
      {billTotal > 0 && (
        <Total label={t('contacts.billTotal')} value={formatTotal(billTotal, currency)} />
      )}
      {amountDue > 0 && (
        <Total label={t('contacts.due')} value={formatDue(amountDue, currency)} color="warning" />
      )}
    </Row>
  );
}

function Total({ label, value, color }) {
  const styles = useStyles();
  return (
    <Column accessible style={styles.total}>
      <Text variant="header" color={color} isTabular>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  wrappingRow: { rowGap: spacing.sm },
  details: { flexGrow: 1, maxWidth: '100%' },
  button: { borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.control },
  totals: {
    padding: spacing.md,
    rowGap: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  total: { flexGrow: 1 },
}));
