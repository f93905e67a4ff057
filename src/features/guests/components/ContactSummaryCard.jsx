import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, Row, StatusPill, Text } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { createStyles, radii, spacing } from '../../../theme';
import { getCountryFlag, getCountryName } from '../../../utils/countries';
import { formatNumber, formatWholeMoney } from '../../../utils/numberFormats';

export function ContactSummaryCard({ contact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useCurrentProperty();
  const { name, country, stayCount, nightCount, revenue } = contact;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Column isFlexible gap="xs">
          <Text role="heading" variant="header">
            {name}
          </Text>
          <Row isWrapping>
            {country && (
              <Text variant="secondary" color="textSecondary">
                {`${getCountryFlag(country)} ${getCountryName(country)}`}
              </Text>
            )}
            {stayCount > 1 && (
              <StatusPill tint="purple" icon="history" label={t('contacts.returning')} />
            )}
          </Row>
        </Column>
      </Row>
      <Row isWrapping style={styles.totals}>
        <Total label={t('contacts.stays', { count: stayCount })} value={formatNumber(stayCount)} />
        <Total
          label={t('contacts.nights', { count: nightCount })}
          value={formatNumber(nightCount)}
        />
        {revenue !== null && (
          <Total label={t('contacts.revenue')} value={formatWholeMoney(revenue, currency)} />
        )}
      </Row>
    </Card>
  );
}

function Total({ label, value }) {
  const styles = useStyles();
  return (
    <Column accessible style={styles.total}>
      <Text variant="figure" isTabular>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  totals: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  total: { flexGrow: 1, alignItems: 'center' },
}));
