import { useTranslation } from 'react-i18next';

import { ListCard, ScreenScrollView } from '../../../components';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { SettingsRow } from '../components/SettingsRow';

/** Leads to the settings of the pages, messages and PDFs that guests get. */
export function GuestSettingsScreen() {
  const { t } = useTranslation();
  return (
    <PropertyScreen title={t('settings.guests')}>
      <ScreenScrollView>
        <ListCard>
          <SettingsRow
            icon="web"
            title={t('bookingPage.title')}
            subtitle={t('settings.hints.bookingPage')}
            screenName="BookingPage"
          />
          <SettingsRow
            icon="message-text-outline"
            title={t('messages.settings.title')}
            subtitle={t('settings.hints.messages')}
            screenName="MessageSettings"
          />
          <SettingsRow
            icon="cellphone-link"
            title={t('hostProfile.title')}
            subtitle={t('settings.hints.guestPage')}
            screenName="HostProfile"
          />
          <SettingsRow
            icon="receipt-text-outline"
            title={t('billPdf.profile.title')}
            subtitle={t('settings.hints.bills')}
            screenName="BillingProfile"
          />
        </ListCard>
      </ScreenScrollView>
    </PropertyScreen>
  );
}
