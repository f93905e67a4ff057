import { showErrorToast, showInfoToast, showSuccessToast } from '../components';
import { i18n } from '../i18n';
import { buildPropertyKey, NOTIFICATIONS_QUERY_KEY, parseKey, PROPERTIES_QUERY_KEY } from './keys';
import { isUnknownOutcome } from '../utils/errorMessages';

/** Resets the notification queries, whose data names the guests of all properties. */
function eraseInbox(queryClient) {
  queryClient.resetQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
}

function buildRemovalKey(propertyId) {
  return ['propertyRemoval', propertyId];
}

/** The list can lose a property before the user's own removal is answered, or without an answer. */
function reportRemoval(queryClient, propertyId, name) {
  const ownRemoval = queryClient.getMutationCache().find({
    mutationKey: buildRemovalKey(propertyId),
    predicate: ({ state }) => state.status === 'pending' || isUnknownOutcome(state.error),
  });
  if (ownRemoval) showSuccessToast(ownRemoval.meta.successMessage);
  else showErrorToast(i18n.t('offline.accessRemoved', { name }));
}

/** Erases what the user may no longer see, after their property list changed to `properties`. */
export function eraseRevokedData(queryClient, previousProperties, properties) {
  const propertiesById = new Map(properties.map((property) => [property.id, property]));
  queryClient.removeQueries({
    predicate({ queryKey }) {
      const { propertyId } = parseKey(queryKey);
      return propertyId !== undefined && !propertiesById.has(propertyId);
    },
  });

  for (const { id, name, role, permissions } of previousProperties) {
    const property = propertiesById.get(id);
    if (!property) {
      eraseInbox(queryClient);
      reportRemoval(queryClient, id, name);
      continue;
    }
    if (permissions.some((permission) => !property.permissions.includes(permission))) {
      // The cache can hold data that the lost permission gave access to, such as revenue.
      queryClient.resetQueries({ queryKey: buildPropertyKey(id) });
      eraseInbox(queryClient);
    }
    if (property.role !== role) {
      showInfoToast(
        i18n.t('team.ownRoleChanged', { name, role: i18n.t(`roles.${property.role}`) }),
      );
    }
  }
}

/**
 * Extends `write`, by which the user leaves or deletes the property `propertyId`. Once the property
 * is gone, `successMessage` is shown instead of the loss of access.
 */
export function buildPropertyRemoval(queryClient, write, { propertyId, successMessage }) {
  return {
    ...write,
    mutationKey: buildRemovalKey(propertyId),
    meta: { ...write.meta, successMessage },
    onSuccess() {
      queryClient.setQueryData(PROPERTIES_QUERY_KEY, (properties) =>
        properties.filter(({ id }) => id !== propertyId),
      );
      eraseInbox(queryClient);
      showSuccessToast(successMessage);
    },
  };
}
