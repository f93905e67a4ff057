import { useTranslation } from 'react-i18next';

import { Notice, NoticeButton } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { formatMoney } from '../../../../utils/numberFormats';
import { proposeQuote } from '../../reservationForm';

// `selection` is the result of `useQuoteSelection`.

/**
 * Says that a refetch has ruled the selected unit out, and offers another. `showsPrice` is for a
 * form in which the unit sets the price.
 */
export function UnavailableUnitNotice({ form, mutation, selection, showsPrice = false }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  // RefusalNotice reports an overlap, with the guest who has the unit.
  if (!selection.isUnitUnavailable || mutation.error?.code === 'overlap') return null;
  const offeredQuote = proposeQuote(selection.quotes);

  function chooseOfferedUnit() {
    mutation.reset();
    form.setValue('unitId', offeredQuote.unitId, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Notice
      tint="amber"
      role="alert"
      title={t('reservationForm.unavailableUnit.title', {
        unitName: selection.shownQuote.unitName,
      })}
      message={t(`reservationForm.unavailableUnit.${offeredQuote ? 'choose' : 'noneFree'}`)}
    >
      {offeredQuote && (
        <NoticeButton
          icon="swap-horizontal"
          label={t(`reservationForm.unavailableUnit.${showsPrice ? 'useAtPrice' : 'use'}`, {
            unitName: offeredQuote.unitName,
            price: formatMoney(offeredQuote.billAmount, currency),
          })}
          color="amber"
          onPress={chooseOfferedUnit}
        />
      )}
    </Notice>
  );
}

export function ReplacedUnitNotice({ selection: { replacedQuote, shownQuote } }) {
  const { t } = useTranslation();
  if (!replacedQuote) return null;
  const names = { previousName: replacedQuote.unitName, unitName: shownQuote.unitName };
  return (
    <Notice tint="blue" icon="swap-horizontal" message={t('reservationForm.replacedUnit', names)} />
  );
}

/** Says why a stay whose `query` has failed cannot be saved yet. */
export function QuoteErrorNotice({ query }) {
  const { t } = useTranslation();
  return (
    <Notice tint="amber" role="alert" message={t('reservationForm.quote.loadError')}>
      <NoticeButton
        icon="refresh"
        label={t('reservationForm.quote.reload')}
        color="amber"
        disabled={query.isFetching}
        onPress={() => query.refetch()}
      />
    </Notice>
  );
}
