import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { PROPERTIES_QUERY_KEY } from '../../../services/queryKeys';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

/** Closes the screens above the tabs when the user loses access to the property that they show. */
export function useCloseRevokedScreens() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const propertyId = useCurrentProperty().id;
  const previousPropertyId = useRef(propertyId);

  useEffect(() => {
    const previousId = previousPropertyId.current;
    if (previousId === propertyId) return;
    previousPropertyId.current = propertyId;
    const hasAccess = queryClient
      .getQueryData(PROPERTIES_QUERY_KEY)
      .some(({ id }) => id === previousId);
    if (!hasAccess && !navigation.isFocused()) navigation.popToTop();
  }, [navigation, queryClient, propertyId]);
}
