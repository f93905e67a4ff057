import { confirmAction, showSuccessToast, showToastForError } from '../components';
import { useWrite } from './useWrite';

/**
 * A write that reports its outcome in a toast. With `confirmation`, the options of `confirmAction`,
 * `runAction` asks first.
 */
export function useWriteAction({ confirmation, successMessage, onSuccess, ...write }) {
  const mutation = useWrite({
    ...write,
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
