import { useTranslation } from 'react-i18next';

import { AfterFirstQuotes } from './StayQuoteProvider';
import { Card } from '../../../../components';
import { ContactFields } from '../../../guests/components/ContactFields';
import { MainGuestNameField } from '../../../guests/components/MainGuestNameField';

/** Autofill is off, because the phone would offer its owner's details instead of the guest's. */
export function MainGuestFields({ form, prefill }) {
  const { t } = useTranslation();
  return (
    <Card title={t('reservationForm.mainGuest')}>
      <MainGuestNameField
        form={form}
        prefill={prefill}
        label={t('reservationForm.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <AfterFirstQuotes>
        <ContactFields control={form.control} countryName="guestCountry" />
      </AfterFirstQuotes>
    </Card>
  );
}
