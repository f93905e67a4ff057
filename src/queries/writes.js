import { parseKey } from './keys';

/**
 * Returns the options of `useWrite` or `useMutationForm` for one request.
 *
 * @param {string[]} changedResources The queries to invalidate after the request.
 * @param {(values: any, idempotencyKey: string) => Promise<any>} mutationFn
 */
export function buildWrite(changedResources, mutationFn) {
  return { mutationFn, meta: { changedResources } };
}

/** Like `buildWrite`, for a request that would create a second record if it ran again. */
export function buildCreation(changedResources, mutationFn) {
  return { ...buildWrite(changedResources, mutationFn), keepsFirstResult: () => true };
}

/**
 * Like `buildWrite`, for an edit of a stored record. `useMutationForm` then sends only the fields
 * that the user changed, which keeps a colleague's changes to the others.
 *
 * @param {object} [options]
 * @param {string[]} [options.alwaysSentFields] Are sent even if they are unchanged.
 * @param {string[]} [options.linkedFields] Form one value, so a change of one sends them all.
 */
export function buildEdit(changedResources, mutationFn, options) {
  const editOptions = { alwaysSentFields: [], linkedFields: [], ...options };
  return { ...buildWrite(changedResources, mutationFn), editOptions };
}

export function invalidateResources(queryClient, changedResources) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => changedResources.includes(parseKey(queryKey).resource),
  });
}
