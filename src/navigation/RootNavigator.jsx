import { MainTabs } from './MainTabs';
import { PropertyBoundary } from './PropertyBoundary';
import { invitedRoutes, propertyRoutes, setupRoutes, signedOutRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { useAccountLanguageSync } from '../features/account/hooks/useAccountLanguageSync';
import { PropertiesLoadingScreen } from '../features/properties/screens/PropertiesLoadingScreen';
import { useAccountSync, usePendingTokenRevocation } from '../queries/account';
import { usePropertiesQuery } from '../queries/properties';
import { useReceivedInviteQuery } from '../queries/team';
import { hasPermission } from '../session/currentProperty';
import { CurrentPropertyContext } from '../stores/currentPropertyContext';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useCurrentUser } from '../stores/sessionStore';

const TABS_ROUTE = { name: 'Tabs', component: MainTabs };

export function RootNavigator() {
  usePendingTokenRevocation();
  return useCurrentUser() ? <SignedInNavigator /> : <RouteStack routes={signedOutRoutes} />;
}

function SignedInNavigator() {
  const propertiesQuery = usePropertiesQuery();
  const selectedPropertyId = usePreferencesStore((state) => state.selectedPropertyId);
  const properties = propertiesQuery.data;
  const hasNoProperty = properties?.length === 0;
  const inviteQuery = useReceivedInviteQuery({ enabled: hasNoProperty });
  useAccountSync();
  useAccountLanguageSync();

  if (!properties) return <PropertiesLoadingScreen query={propertiesQuery} />;
  if (hasNoProperty && !inviteQuery.isFetched)
    return <PropertiesLoadingScreen query={inviteQuery} />;

  const property = properties.find(({ id }) => id === selectedPropertyId) ?? properties[0];
  const routesWithoutProperty = inviteQuery.data?.hasPendingInvite ? invitedRoutes : setupRoutes;

  function bindToProperty({ route, navigation, children }) {
    if (!property || route.name === TABS_ROUTE.name) return children;
    return (
      <PropertyBoundary navigation={navigation} properties={properties}>
        {children}
      </PropertyBoundary>
    );
  }

  return (
    <CurrentPropertyContext value={property}>
      <RouteStack
        routes={property ? listPermittedRoutes(property) : routesWithoutProperty}
        screenLayout={bindToProperty}
      />
    </CurrentPropertyContext>
  );
}

function listPermittedRoutes(property) {
  const isPermitted = ({ permission }) => !permission || hasPermission(property, permission);
  return [TABS_ROUTE, ...propertyRoutes.filter(isPermitted)];
}
