import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildTaxCategoryUpdate } from '../../../queries/guests';
import { useIsOffline } from '../../../stores/connectionStore';
import { formatGuestName } from '../../../utils/guestList';
import { formatMoney } from '../../../utils/numberFormats';
import { TAX_CATEGORIES_BY_SHARE } from '../codeLists';

function listCategoryOptions(t) {
  const options = Object.entries(TAX_CATEGORIES_BY_SHARE).flatMap(([share, categories]) =>
    categories.map((value) => ({
      value,
      label: t(`touristTax.categories.${value}`),
      description: t(`touristTax.shares.${share}`),
    })),
  );
  const ageOption = {
    value: null,
    label: t('touristTax.byAge'),
    description: t('touristTax.byAgeHint'),
  };
  return [ageOption, ...options];
}

/** The offline cache holds no `taxCategory`, because a category can reveal a health condition. */
export function GuestTaxRow({ guest, guestTax, currency }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useWrite({
    ...buildTaxCategoryUpdate(guest.id),
    onError: showToastForError,
  });
  const { taxCategory, isProposed, amount } = guestTax;
  const name = formatGuestName(guest);
  return (
    <>
      <ListRow
        title={name}
        subtitle={taxCategory !== undefined && t(`touristTax.categories.${taxCategory}`)}
        value={formatMoney(amount, currency)}
        disabled={mutation.isPending}
        onPress={isOffline ? undefined : () => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('touristTax.categoryTitle', { name })}
        options={listCategoryOptions(t)}
        value={isProposed ? null : taxCategory}
        onChange={mutation.mutate}
      />
    </>
  );
}
