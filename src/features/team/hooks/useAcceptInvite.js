import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RECEIVED_INVITE_QUERY_KEY } from './useReceivedInviteQuery';
import { showSuccessToast } from '../../../components';
import { useIdempotentMutation } from '../../../hooks/useIdempotentMutation';
import { PROPERTIES_QUERY_KEY } from '../../../services/queryKeys';
import { acceptInvite } from '../../../services/team';
import { selectProperty } from '../../../stores/preferencesStore';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

/** A mutation that takes an invite code and ends on the Dashboard of the joined property. */
export function useAcceptInvite() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const previousProperty = useCurrentProperty();

  return useIdempotentMutation({
    mutationFn: acceptInvite,
    onSuccess(property) {
      queryClient.setQueryData(RECEIVED_INVITE_QUERY_KEY, { hasPendingInvite: false });
      queryClient.setQueryData(PROPERTIES_QUERY_KEY, (properties) => [
        ...properties.filter(({ id }) => id !== property.id),
        property,
      ]);
      selectProperty(property.id);
      // For a first property, RootNavigator replaces the stack itself.
      if (previousProperty) navigation.reset({ routes: [{ name: 'Tabs' }] });
      showSuccessToast(t('acceptInvite.joined', { propertyName: property.name }));
    },
  });
}
