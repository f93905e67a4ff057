import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Button,
  Card,
  ErrorNotice,
  FormLayout,
  QueryContent,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonCard,
  SkeletonRow,
} from '../../../components';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { PropertyFields } from '../components/PropertyFields';
import { SetupIntroduction } from '../components/SetupIntroduction';
import { SetupUnitList } from '../components/SetupUnitList';
import { useLocaleOptionsQuery } from '../hooks/useLocaleOptionsQuery';
import { usePropertySetupForm } from '../hooks/usePropertySetupForm';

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
  return (
    <ScreenHeader
      title={t('propertySetup.title')}
      subtitle={t('propertySetup.step', { step })}
      left={onBack && <BackButton onPress={onBack} />}
      right={<SignOutButton />}
    />
  );
}

function SetupSteps({ localeOptions }) {
  const setup = usePropertySetupForm(localeOptions);
  return setup.currency ? (
    <UnitsStep setup={setup} />
  ) : (
    <DetailsStep setup={setup} localeOptions={localeOptions} />
  );
}

function DetailsStep({ setup, localeOptions }) {
  const { t } = useTranslation();
  return (
    <Screen header={<SetupHeader step={1} />}>
      <FormLayout
        footer={<Button label={t('propertySetup.next')} onPress={setup.confirmDetails} />}
      >
        <SetupIntroduction
          icon="home-city-outline"
          title={t('propertySetup.detailsTitle')}
          message={t('propertySetup.detailsMessage')}
        />
        <Card>
          <PropertyFields form={setup.form} localeOptions={localeOptions} />
        </Card>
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
          <>
            <ErrorNotice error={setup.mutation.error} />
            <Button
              label={t('propertySetup.submit')}
              requiresConnection
              isLoading={setup.mutation.isPending}
              onPress={setup.submitForm}
            />
          </>
        }
      >
        <SetupIntroduction
          icon="door"
          title={t('propertySetup.unitsTitle')}
          message={t('propertySetup.unitsMessage')}
        />
        <SetupUnitList form={setup.form} currency={setup.currency} />
      </FormLayout>
    </Screen>
  );
}
