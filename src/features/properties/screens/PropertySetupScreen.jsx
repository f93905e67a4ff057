import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Button,
  Card,
  CloseButton,
  DiscardGuard,
  FormLayout,
  HeaderButton,
  QueryContent,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonCard,
  SkeletonRow,
  SubmitFooter,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useLocaleOptionsQuery } from '../../../queries/properties';
import { useCurrentProperty } from '../../../session/currentProperty';
import { JoinPropertyButton } from '../../auth/components/JoinPropertyButton';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { PropertyFields } from '../components/PropertyFields';
import { SetupStepHeading } from '../components/SetupStepHeading';
import { SetupUnitList } from '../components/SetupUnitList';
import { usePropertySetupForm } from '../hooks/usePropertySetupForm';

/** Creates the user's first property, or a further one from Settings. */
export function PropertySetupScreen() {
  const localeOptionsQuery = useLocaleOptionsQuery();
  if (localeOptionsQuery.data) return <SetupSteps localeOptions={localeOptionsQuery.data} />;
  return (
    <Screen header={<SetupHeader step={1} />}>
      <QueryContent
        query={localeOptionsQuery}
        skeleton={
          <Skeleton>
            <SkeletonRow />
            <SkeletonCard rowCount={4} />
          </Skeleton>
        }
      />
    </Screen>
  );
}

function SetupHeader({ step, onBack }) {
  const { t } = useTranslation();
  const hasProperty = Boolean(useCurrentProperty());
  const firstStepButton = hasProperty ? <CloseButton /> : <AccountButton />;
  return (
    <ScreenHeader
      title={t('propertySetup.title')}
      subtitle={t('propertySetup.step', { step })}
      left={onBack ? <BackButton onPress={onBack} /> : firstStepButton}
      right={!hasProperty && <SignOutButton />}
    />
  );
}

function AccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="account-circle-outline"
      label={t('propertySetup.account')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

function SetupSteps({ localeOptions }) {
  const setup = usePropertySetupForm(localeOptions);
  const navigation = useNavigation();
  const hasProperty = Boolean(useCurrentProperty());

  // After the first property, the navigator itself replaces this screen with the tabs.
  useAfterSuccess(setup.mutation, () => {
    if (hasProperty) navigation.popTo('Tabs', { screen: 'Dashboard' });
  });

  return (
    <>
      {hasProperty && (
        <DiscardGuard control={setup.form.control} isSaved={setup.mutation.isSuccess} />
      )}
      {setup.currency ? (
        <UnitsStep setup={setup} />
      ) : (
        <DetailsStep setup={setup} localeOptions={localeOptions} />
      )}
    </>
  );
}

function DetailsStep({ setup, localeOptions }) {
  const { t } = useTranslation();
  return (
    <Screen header={<SetupHeader step={1} />}>
      <FormLayout
        footer={<Button label={t('propertySetup.next')} onPress={setup.confirmDetails} />}
      >
        <SetupStepHeading
          icon="home-city-outline"
          title={t('propertySetup.detailsTitle')}
          message={t('propertySetup.detailsMessage')}
        />
        <Card>
          <PropertyFields form={setup.form} localeOptions={localeOptions} />
        </Card>
        <JoinPropertyButton />
      </FormLayout>
    </Screen>
  );
}

function UnitsStep({ setup }) {
  const { t } = useTranslation();
  useAndroidBack(true, setup.reopenDetails);
  return (
    <Screen header={<SetupHeader step={2} onBack={setup.reopenDetails} />}>
      <FormLayout
        footer={
          <SubmitFooter
            label={t('propertySetup.submit')}
            mutation={setup.mutation}
            onPress={setup.submitForm}
          />
        }
      >
        <SetupStepHeading
          icon="door"
          title={t('propertySetup.unitsTitle')}
          message={t('propertySetup.unitsMessage')}
        />
        <SetupUnitList form={setup.form} currency={setup.currency} />
      </FormLayout>
    </Screen>
  );
}
