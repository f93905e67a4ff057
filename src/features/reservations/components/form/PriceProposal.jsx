import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, Row, TextButton } from '../../../../components';
import { spacing } from '../../../../theme';
import { formatMoney } from '../../../../utils/numberFormats';

/** Offers the rates' price instead of the current one. */
export function PriceProposal({
  title,
  currentPrice,
  proposedPrice,
  currency,
  onAccept,
  onDecline,
}) {
  const { t } = useTranslation();

  const price = formatMoney(proposedPrice, currency);
  const keptPrice = formatMoney(currentPrice, currency);
  return (
    <Notice
      tint="blue"
      icon="tag-outline"
      title={title ?? t('reservationForm.proposal.title')}
      message={t('reservationForm.proposal.message', { price, keptPrice })}
    >
      <Row gap="xl" isWrapping style={styles.buttons}>
        <TextButton
          label={t('reservationForm.proposal.accept', { price })}
          color="blue"
          onPress={onAccept}
        />
        <TextButton
          label={t('reservationForm.proposal.decline', { price: keptPrice })}
          color="blue"
          onPress={onDecline}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ buttons: { marginBottom: -spacing.sm } });
