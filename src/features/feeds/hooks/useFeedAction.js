import { confirmAction, showErrorToast, showSuccessToast } from '../../../components';
import { useIdempotentMutation } from '../../../hooks/useIdempotentMutation';
import { getErrorMessage } from '../../../utils/errorMessages';

/**
 * A write that reports its outcome in a toast. With `confirmation`, the options of `confirmAction`,
 * `runAction` asks first.
 */
export function useFeedAction({ mutationFn, confirmation, successMessage, onSuccess }) {
  const mutation = useIdempotentMutation({
    mutationFn,
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSuccess(result) {
      showSuccessToast(successMessage);
      onSuccess?.(result);
    },
  });

  async function runAction(body = null) {
    if (!confirmation || (await confirmAction(confirmation))) mutation.mutate(body);
  }

  return { runAction, isPending: mutation.isPending };
}
