import { showErrorToast } from '../../components';
import { i18n } from '../../i18n';
import { NOTIFICATIONS_QUERY_KEY, PROPERTIES_QUERY_KEY } from '../../services/queryKeys';

/** The inbox spans all properties, and names their guests. */
function eraseInbox(queryClient) {
  queryClient.resetQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
}

/** Erases what the user may no longer see, after their property list changed to `properties`. */
export function eraseRevokedData(queryClient, previousProperties, properties) {
  const rolesById = new Map(properties.map(({ id, role }) => [id, role]));
  queryClient.removeQueries({
    queryKey: ['property'],
    predicate: ({ queryKey: [, propertyId] }) => !rolesById.has(propertyId),
  });

  for (const { id, name, role: previousRole } of previousProperties) {
    if (!rolesById.has(id)) {
      eraseInbox(queryClient);
      showErrorToast(i18n.t('offline.accessRemoved', { name }));
    } else if (previousRole === 'owner' && rolesById.get(id) !== 'owner') {
      // An owner's cache holds revenue and commission.
      queryClient.resetQueries({ queryKey: ['property', id] });
    }
  }
}

/** For a property that the user has left, which `eraseRevokedData` must not report as an error. */
export function removeLeftProperty(queryClient, propertyId) {
  queryClient.setQueryData(PROPERTIES_QUERY_KEY, (properties) =>
    properties.filter(({ id }) => id !== propertyId),
  );
  eraseInbox(queryClient);
}
