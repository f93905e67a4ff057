import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  Divider,
  SectionHeader,
  Sheet,
  Text,
  TextButton,
  ValueRow,
} from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { sumAmounts } from '../../../../utils/amounts';
import { formatMoney } from '../../../../utils/numberFormats';
import { describeQuoteLine } from '../../quoteLines';

/** The lines and the total of `quotes`, which are one for each unit of a booking. */
export function QuoteSheet({ isOpen, onClose, quotes }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const hasTax = quotes.some(({ lines }) => lines.some(({ kind }) => kind === 'tourist_tax'));

  function renderLine(line, index) {
    const value = formatMoney(line.amount, currency);
    return <ValueRow key={index} {...describeQuoteLine(line, currency)} value={value} />;
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('reservationForm.quote.title')}>
      <Column gap="sm">
        {quotes.map(({ unitName, lines }, index) => (
          <Column key={index}>
            {quotes.length > 1 && <SectionHeader title={unitName} />}
            {lines.map(renderLine)}
            <Divider />
          </Column>
        ))}
        <ValueRow
          isTotal
          title={t('reservationForm.quote.total')}
          value={formatMoney(sumAmounts(quotes.map((quote) => quote.billAmount)), currency)}
        />
        {hasTax && (
          <Text variant="caption" color="textMuted">
            {t('reservationForm.quote.taxHint')}
          </Text>
        )}
      </Column>
    </Sheet>
  );
}

/** Opens the lines of `quote`. `component` is the button, which takes `buttonProps`. */
export function QuoteButton({ quote, component: Component = TextButton, ...buttonProps }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Component
        label={t('reservationForm.quote.title')}
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      <QuoteSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} quotes={[quote]} />
    </>
  );
}
