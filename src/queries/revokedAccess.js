import { showErrorToast } from '../components';
import { i18n } from '../i18n';
import { buildPropertyKey, NOTIFICATIONS_QUERY_KEY, parseKey, PROPERTIES_QUERY_KEY } from './keys';

/** Resets the notification queries, whose data names the guests of all properties. */
function eraseInbox(queryClient) {
  queryClient.resetQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
}

/** Erases what the user may no longer see, after their property list changed to `properties`. */
export function eraseRevokedData(queryClient, previousProperties, properties) {
  const permissionsById = new Map(properties.map(({ id, permissions }) => [id, permissions]));
  queryClient.removeQueries({
    predicate({ queryKey }) {
      const { propertyId } = parseKey(queryKey);
      return propertyId !== undefined && !permissionsById.has(propertyId);
    },
  });

  for (const { id, name, permissions } of previousProperties) {
    if (!permissionsById.has(id)) {
      eraseInbox(queryClient);
      showErrorToast(i18n.t('offline.accessRemoved', { name }));
    } else if (permissions.some((permission) => !permissionsById.get(id).includes(permission))) {
      // The cache can hold data that the lost permission gave access to, such as revenue.
      queryClient.resetQueries({ queryKey: buildPropertyKey(id) });
      eraseInbox(queryClient);
    }
  }
}

/** For a property that the user has left or deleted, which `eraseRevokedData` must not report. */
export function removeLeftProperty(queryClient, propertyId) {
  queryClient.setQueryData(PROPERTIES_QUERY_KEY, (properties) =>
    properties.filter(({ id }) => id !== propertyId),
  );
  eraseInbox(queryClient);
}
