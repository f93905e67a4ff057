import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, Row, TextButton } from '../../../../components';
import { spacing } from '../../../../theme';
import { formatMoney } from '../../../../utils/numberFormats';

/** Offers the rates' price for a changed stay, until the user accepts or declines it. */
export function PriceProposal({ currentPrice, proposedPrice, currency, onAccept }) {
  const { t } = useTranslation();
  const [isDeclined, setIsDeclined] = useState(false);
  if (isDeclined) return null;

  const price = formatMoney(proposedPrice, currency);
  const keptPrice = formatMoney(currentPrice, currency);
  return (
    <Notice
      tint="blue"
      icon="tag-outline"
      title={t('reservationForm.proposal.title')}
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
          onPress={() => setIsDeclined(true)}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ buttons: { marginBottom: -spacing.sm } });
