import { useNavigation } from '@react-navigation/native';

import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { Button } from '../Button';
import { confirmAction } from '../ConfirmDialog';
import { ErrorNotice } from '../Notice';

/** Asks `question` with `message`, runs `mutation` on `body`, then closes the screen. */
export function DeleteButton({ label, question, message, mutation, body }) {
  const navigation = useNavigation();
  useAfterSuccess(mutation, () => navigation.goBack());

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: question,
      message,
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(body);
  }

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={label}
        icon="trash-can-outline"
        variant="dangerTinted"
        requiresConnection
        isLoading={mutation.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
