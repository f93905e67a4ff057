import { useNavigation } from '@react-navigation/native';

import { Button, confirmAction, ErrorNotice } from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';

/** Asks `question` with `message`, runs `mutation`, then closes the screen. */
export function DeleteButton({ label, question, message, mutation }) {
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
    if (isConfirmed) mutation.mutate();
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
