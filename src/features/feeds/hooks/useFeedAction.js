import { confirmAction, showSuccessToast, showToastForError } from '../../../components';
import { useIdempotentMutation } from '../../../hooks/useIdempotentMutation';

/**
 * A write that reports its outcome in a toast. With `confirmation`, the options of `confirmAction`,
 * `runAction` asks first.
 */
export function useFeedAction({ mutationFn, confirmation, successMessage, onSuccess }) {
  const mutation = useIdempotentMutation({
    mutationFn,
    onError: showToastForError,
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
