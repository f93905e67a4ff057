import { showErrorToast } from '../../components';
import { i18n } from '../../i18n';

/** Erases what the user may no longer see, after their property list changed to `properties`. */
export function eraseRevokedData(queryClient, previousProperties, properties) {
  const rolesById = new Map(properties.map(({ id, role }) => [id, role]));
  queryClient.removeQueries({
    queryKey: ['property'],
    predicate: ({ queryKey: [, propertyId] }) => !rolesById.has(propertyId),
  });

  for (const { id, name, role: previousRole } of previousProperties) {
    if (!rolesById.has(id)) {
      showErrorToast(i18n.t('offline.accessRemoved', { name }));
    } else if (previousRole === 'owner' && rolesById.get(id) !== 'owner') {
      // An owner's cache holds revenue and commission.
      queryClient.resetQueries({ queryKey: ['property', id] });
    }
  }
}
