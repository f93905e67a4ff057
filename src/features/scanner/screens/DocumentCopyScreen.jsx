import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import {
  BackButton,
  BottomBar,
  Button,
  confirmAction,
  QueryContent,
  Screen,
  ScreenHeader,
  showSuccessToast,
  showToastForError,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useWrite } from '../../../hooks/useWrite';
import { buildDocumentCopyDeletion, useDocumentCopyQuery } from '../../../queries/documents';
import { createStyles } from '../../../theme';
import { CameraSkeleton } from '../components/CameraSkeleton';

export function DocumentCopyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyId } = route.params;
  const copyQuery = useDocumentCopyQuery(copyId);
  const deleteMutation = useWrite({
    ...buildDocumentCopyDeletion(copyId),
    onSuccess: () => showSuccessToast(t('documentCopy.deleted')),
    onError: showToastForError,
  });
  useAfterSuccess(deleteMutation, () => navigation.goBack());

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: t('documentCopy.deleteTitle'),
      message: t('documentCopy.deleteMessage'),
      confirmLabel: t('documentCopy.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <Screen header={<ScreenHeader title={t('documentCopy.title')} left={<BackButton />} />}>
      <QueryContent query={copyQuery} skeleton={<CameraSkeleton />}>
        {(copy) => (
          <>
            <Image
              accessible
              aria-label={t('documentCopy.photoLabel')}
              source={{ uri: copy.dataUri }}
              resizeMode="contain"
              style={styles.photo}
            />
            <BottomBar>
              <Button
                label={t('documentCopy.delete')}
                icon="trash-can-outline"
                variant="dangerTinted"
                requiresConnection
                isLoading={deleteMutation.isPending}
                onPress={confirmDeletion}
              />
            </BottomBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { flex: 1, backgroundColor: colors.camera.background },
}));
