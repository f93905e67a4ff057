import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListRow,
  QueryContent,
  ScreenScrollView,
  SettingsGroup,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useRegistrationSettingsQuery } from '../../../queries/registration';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { formatDate } from '../../../utils/dateFormats';
import { FacilitiesGroup } from '../components/FacilitiesGroup';
import { OptionsCard } from '../components/OptionsCard';
import { SettingsNotices } from '../components/SettingsNotices';
import { SetupIntroduction } from '../components/SetupIntroduction';
import { TaxRatesGroup } from '../components/TaxRatesGroup';

const SKELETON = (
  <Skeleton>
    <SkeletonCard rowCount={2} />
    <SkeletonCard rowCount={2} />
    <SkeletonCard rowCount={2} />
  </Skeleton>
);

export function RegistrationSettingsScreen() {
  const { t } = useTranslation();
  const settingsQuery = useRegistrationSettingsQuery();
  const refreshControl = useRefreshControl(settingsQuery.refetch);

  function renderSettings(settings) {
    if (!settings.account)
      return <SetupIntroduction taxValidFrom={settings.proposedTaxValidFrom} />;
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <SettingsNotices settings={settings} />
        <OptionsCard settings={settings} />
        <ReportsGroup />
        <TaxRatesGroup rates={settings.taxRates} />
        <AccountGroup account={settings.account} />
        <FacilitiesGroup account={settings.account} unitFacilities={settings.unitFacilities} />
      </ScreenScrollView>
    );
  }

  return (
    <PropertyScreen title={t('registration.title')} dataUpdatedAt={settingsQuery.dataUpdatedAt}>
      <QueryContent query={settingsQuery} skeleton={SKELETON}>
        {renderSettings}
      </QueryContent>
    </PropertyScreen>
  );
}

function AccountGroup({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('RegistrationAccountForm', { account });
  return (
    <SettingsGroup title={t('registration.account.title')}>
      <ListRow
        leading={<IconTile icon="account-key-outline" tint="purple" />}
        title={t('registration.account.login')}
        subtitle={account.username}
        onPress={openForm}
      />
      <ListRow
        leading={<IconTile icon="certificate-outline" tint="purple" />}
        title={t('registration.account.certificate')}
        subtitle={t('registration.account.validUntil', {
          date: formatDate(account.certificateExpiresAt, 'dayMonthWithYear'),
        })}
        onPress={openForm}
      />
    </SettingsGroup>
  );
}

function ReportsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('registration.reports')}>
      <ListRow
        leading={<IconTile icon="calendar-month-outline" tint="blue" />}
        title={t('monthlyReport.title')}
        subtitle={t('monthlyReport.description')}
        onPress={() => navigation.navigate('MonthlyReport')}
      />
      <ListRow
        leading={<IconTile icon="book-account-outline" tint="blue" />}
        title={t('guestBook.title')}
        subtitle={t('guestBook.description')}
        onPress={() => navigation.navigate('GuestBook')}
      />
    </SettingsGroup>
  );
}
