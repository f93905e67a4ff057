import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuoteButton } from './QuoteSheet';
import { IconButton, Notice, Row, TextButton } from '../../../../components';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { spacing } from '../../../../theme';
import { formatMoney } from '../../../../utils/numberFormats';

/** Offers the accommodation price of `quote` instead of `currentPrice`. */
export function PriceProposal({ title, currentPrice, quote, onAccept, onDecline }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  // The notice stays above the keyboard, so a small screen gets a shorter one.
  const isCompact = useIsCompactLayout();
  const price = formatMoney(quote.totalPrice, currency);
  const keptPrice = formatMoney(currentPrice, currency);
  return (
    <Notice
      tint="blue"
      icon="tag-outline"
      title={title ?? t('reservationForm.proposal.title')}
      message={!isCompact && t('reservationForm.proposal.message', { price, keptPrice })}
    >
      <Row gap="lg" isWrapping style={styles.buttons}>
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
        <QuoteButton
          quote={quote}
          component={isCompact ? IconButton : TextButton}
          icon={isCompact ? 'information-outline' : undefined}
          label={t('reservationForm.proposal.details')}
          color="blue"
        />
      </Row>
    </Notice>
  );
}

/** Shows the open `proposal`, a result of `usePriceProposal`, or that an accepted price is gone. */
export function RevisedPriceNotice({ proposal }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { isOpen, isReverted, price, quote, acceptPrice, declinePrice } = proposal;
  if (isOpen) {
    return (
      <PriceProposal
        currentPrice={price}
        quote={quote}
        onAccept={acceptPrice}
        onDecline={declinePrice}
      />
    );
  }
  if (!isReverted || price === null) return null;
  const message = t('reservationForm.priceReverted', { price: formatMoney(price, currency) });
  return <Notice tint="blue" icon="restore" message={message} />;
}

const styles = StyleSheet.create({ buttons: { marginBottom: -spacing.sm } });
