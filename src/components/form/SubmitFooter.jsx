import { Button } from '../Button';
import { ErrorNotice } from '../Notice';

/** The button that starts `mutation`, below the cause of its last failure. */
export function SubmitFooter({ mutation, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button requiresConnection isLoading={mutation.isPending} {...buttonProps} />
    </>
  );
}
