import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomBar,
  Button,
  ButtonRow,
  ChecklistRow,
  IconTile,
  ListRow,
  Notice,
  QueryContent,
  ScreenScrollView,
  SettingsGroup,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { openLink } from '../../../components/contactLinks';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useBookingPageQuery } from '../../../queries/bookingPage';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { formatPercentageText } from '../../../utils/amounts';
import { PageStatusCard } from '../components/PageStatusCard';
import { ShareSheet } from '../components/ShareSheet';

const SCREENS_BY_STEP = {
  reply_address: 'ReplyAddress',
  units: 'Listings',
  seller: 'BillingProfile',
  iban: 'BillingProfile',
  photos: 'PageContent',
};

export function BookingPageScreen() {
  const { t } = useTranslation();
  const pageQuery = useBookingPageQuery();
  const refreshControl = useRefreshControl(pageQuery.refetch);
  useRefetchOnFocus(pageQuery);

  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={1} />
      <SkeletonCard rowCount={3} />
      <SkeletonCard rowCount={3} />
    </Skeleton>
  );

  return (
    <PropertyScreen title={t('bookingPage.title')} dataUpdatedAt={pageQuery.dataUpdatedAt}>
      <QueryContent query={pageQuery} skeleton={skeleton}>
        {(page) => (
          <>
            <ScreenScrollView refreshControl={refreshControl}>
              <PageStatusCard page={page} />
              {page.isEnabled && page.openSteps.includes('reply_address') && (
                <Notice tint="amber" message={t('bookingPage.takesNoOrders')} />
              )}
              {page.openSteps.length > 0 && <OpenSteps steps={page.openSteps} />}
              <PageSections page={page} />
            </ScreenScrollView>
            <PageActions page={page} />
          </>
        )}
      </QueryContent>
    </PropertyScreen>
  );
}

function OpenSteps({ steps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('bookingPage.steps.title')}>
      {steps.map((step) => (
        <ChecklistRow
          key={step}
          progress={0}
          title={t(`bookingPage.steps.${step}.title`)}
          subtitle={t(`bookingPage.steps.${step}.hint`)}
          onPress={() => navigation.navigate(SCREENS_BY_STEP[step])}
        />
      ))}
    </SettingsGroup>
  );
}

function PageSections({ page }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offeredCount = page.listings.filter((listing) => listing.offeredUnitCount > 0).length;
  const rules = [
    t(page.confirmsInstantly ? 'bookingPage.rules.instant' : 'bookingPage.rules.onRequest'),
    page.depositPct > 0 &&
      t('bookingPage.rules.depositSummary', { pct: formatPercentageText(page.depositPct) }),
  ];

  function renderRow(name, icon, screenName, subtitle = t(`bookingPage.${name}.summary`)) {
    return (
      <ListRow
        leading={<IconTile icon={icon} />}
        title={t(`bookingPage.${name}.title`)}
        subtitle={subtitle}
        onPress={() => navigation.navigate(screenName)}
      />
    );
  }

  return (
    <>
      <SettingsGroup title={t('bookingPage.sections.appearance')}>
        {renderRow('content', 'image-text', 'PageContent')}
        {renderRow('host', 'palette-outline', 'HostProfile')}
        {renderRow('seller', 'card-account-details-outline', 'SellerDetails')}
      </SettingsGroup>
      <SettingsGroup title={t('bookingPage.sections.sales')}>
        {renderRow(
          'listings',
          'door',
          'Listings',
          t('bookingPage.listings.summary', { offeredCount, totalCount: page.listings.length }),
        )}
        {renderRow('extras', 'tag-multiple-outline', 'PageExtras')}
        {renderRow(
          'rules',
          'text-box-check-outline',
          'BookingRules',
          rules.filter(Boolean).join(' · '),
        )}
      </SettingsGroup>
    </>
  );
}

function PageActions({ page }) {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  const url = page.isEnabled ? page.url : page.previewUrl;
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          icon="eye-outline"
          label={t('bookingPage.preview')}
          variant={page.isEnabled ? 'tinted' : 'primary'}
          requiresConnection
          onPress={() => openLink(url, t('bookingPage.cannotOpen'))}
        />
        {page.isEnabled && (
          <Button
            icon="share-variant-outline"
            label={t('bookingPage.share.open')}
            onPress={() => setIsSharing(true)}
          />
        )}
      </ButtonRow>
      <ShareSheet page={page} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </BottomBar>
  );
}
