import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, ListCard, ListRow, Row, Text } from '../../../../components';

const ICONS_BY_FIELD = {
  phone: 'phone-outline',
  email: 'email-outline',
  externalReference: 'pound',
};

/** The contact details and the channel's booking number, which can be copied, and the history. */
export function BookingDetailsCard({ reservation, actions }) {
  const { t } = useTranslation();
  const filledFields = Object.keys(ICONS_BY_FIELD).filter((field) => reservation[field]);
  return (
    <ListCard>
      {filledFields.map((field) => (
        <Row key={field} gap="md" style={styles.row}>
          <Icon name={ICONS_BY_FIELD[field]} />
          <Column isFlexible>
            <Text variant="caption" color="textMuted">
              {t(`reservations.detail.${field}`)}
            </Text>
            <Text selectable>{reservation[field]}</Text>
          </Column>
        </Row>
      ))}
      <ListRow
        leading={<Icon name="history" />}
        title={t('history.title')}
        subtitle={t('reservations.detail.historyHint')}
        onPress={() => actions.runAction('history', reservation)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
