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

export function invalidateResources(queryClient, changedResources) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => changedResources.includes(parseKey(queryKey).resource),
  });
}
