import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';

import { CurrentPropertyContext, usePropertyId } from '../stores/currentPropertyContext';
import { selectProperty, usePreferencesStore } from '../stores/preferencesStore';

/**
 * Binds a screen above the tabs to the property that it was opened for, or that it selects itself
 * while it has the focus. If that property leaves `properties`, the screen closes. Its content
 * unmounts first, so that no DiscardGuard can keep it open.
 */
export function PropertyBoundary({ navigation, properties, children }) {
  const isFocused = useIsFocused();
  const [propertyId, setPropertyId] = useState(usePropertyId());
  const property = properties.find(({ id }) => id === propertyId);
  const isMember = property !== undefined;

  // A layout effect, because the screen can call `selectProperty` in an effect of its own.
  useLayoutEffect(() => {
    if (!isFocused || !isMember) return undefined;
    // Sheets and the screens opened from here get the selected property.
    selectProperty(propertyId);
    return usePreferencesStore.subscribe(({ selectedPropertyId }) => {
      if (selectedPropertyId) setPropertyId(selectedPropertyId);
    });
  }, [isFocused, isMember, propertyId]);

  useEffect(() => {
    if (isFocused && !isMember) navigation.goBack();
  }, [isFocused, isMember, navigation]);

  if (!isMember) return null;
  return <CurrentPropertyContext value={property}>{children}</CurrentPropertyContext>;
}
