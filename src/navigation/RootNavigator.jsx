import { MainTabs } from './MainTabs';
import { propertyRoutes, setupRoutes, signedOutRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { CurrentPropertyContext } from '../features/properties/hooks/useCurrentProperty';
import { usePropertiesQuery } from '../features/properties/hooks/usePropertiesQuery';
import { PropertiesLoadingScreen } from '../features/properties/screens/PropertiesLoadingScreen';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useCurrentUser } from '../stores/sessionStore';

const TABS_ROUTE = { name: 'Tabs', component: MainTabs };

export function RootNavigator() {
  return useCurrentUser() ? <SignedInNavigator /> : <RouteStack routes={signedOutRoutes} />;
}

function SignedInNavigator() {
  const propertiesQuery = usePropertiesQuery();
  const selectedPropertyId = usePreferencesStore((state) => state.selectedPropertyId);
  const properties = propertiesQuery.data;
  if (!properties) return <PropertiesLoadingScreen query={propertiesQuery} />;

  const property = properties.find(({ id }) => id === selectedPropertyId) ?? properties[0];
  return (
    <CurrentPropertyContext value={property}>
      <RouteStack routes={property ? listRoutesForRole(property.role) : setupRoutes} />
    </CurrentPropertyContext>
  );
}

function listRoutesForRole(role) {
  return [TABS_ROUTE, ...propertyRoutes.filter((route) => role === 'owner' || !route.isOwnerOnly)];
}
