import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, ScreenHeader, Skeleton, SkeletonCard } from '../../../components';
import { SignOutButton } from '../../auth/components/SignOutButton';

/** Shown until the user's properties are known, from the server or from the offline cache. */
export function PropertiesLoadingScreen({ query }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('appName')}
          right={query.errorUpdateCount > 0 && <SignOutButton />}
        />
      }
    >
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={2} />
            <SkeletonCard />
          </Skeleton>
        }
      />
    </Screen>
  );
}
