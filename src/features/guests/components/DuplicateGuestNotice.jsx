import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { formatGuestName } from '../guestList';
import { useDuplicateGuest } from '../hooks/useDuplicateGuest';

/** Warns while the form has the document number of one of the GuestSummaries `otherGuests`. */
export function DuplicateGuestNotice({ control, otherGuests }) {
  const { t } = useTranslation();
  const documentNumber = useWatch({ control, name: 'documentNumber' });
  const duplicateGuest = useDuplicateGuest(otherGuests, documentNumber);
  if (!duplicateGuest) return null;
  return (
    <Notice
      tint="amber"
      icon="account-multiple-outline"
      message={t('guestForm.duplicateDocument', { name: formatGuestName(duplicateGuest) })}
    />
  );
}
