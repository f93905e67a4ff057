import { useTranslation } from 'react-i18next';

import { QueryContent, ScreenScrollView, Skeleton, SkeletonCard } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { PropertyScreen } from '../../properties/components/PropertyScreen';
import { AccountGroup } from '../components/AccountGroup';
import { FacilitiesGroup } from '../components/FacilitiesGroup';
import { OptionsCard } from '../components/OptionsCard';
import { ReportsGroup } from '../components/ReportsGroup';
import { SettingsNotices } from '../components/SettingsNotices';
import { SetupIntroduction } from '../components/SetupIntroduction';
import { TaxRatesGroup } from '../components/TaxRatesGroup';
import { useRegistrationSettingsQuery } from '../hooks/useRegistrationQueries';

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
    if (!settings.account) return <SetupIntroduction />;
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
