import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import {
  Button,
  Card,
  ErrorNotice,
  Sheet,
  showToastForError,
  StatusPill,
  Text,
  Touchable,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useSheetState } from '../../../hooks/useSheetState';
import { useWrite } from '../../../hooks/useWrite';
import { useWriteAction } from '../../../hooks/useWriteAction';
import {
  buildCoverChange,
  buildPhotoDeletion,
  buildPhotoUpload,
} from '../../../queries/bookingPage';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { createStyles, radii, spacing } from '../../../theme';
import { findFieldErrorMessage } from '../../../utils/errorMessages';

const MAX_PHOTO_COUNT = 12;

/** The photos of the listing `listingId`, or of the property. A change is saved at once. */
export function PhotoCard({ photos, listingId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { subject: openPhoto, isOpen, openSheet, closeSheet } = useSheetState();
  const { addPhotos, progress, error } = usePhotoUpload(listingId);
  const freeCount = MAX_PHOTO_COUNT - photos.length;

  return (
    <Card title={t('bookingPage.photos.title')}>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('bookingPage.photos.label', {
                context: index === 0 ? 'cover' : undefined,
                position: index + 1,
              })}
              onPress={() => openSheet(photo)}
              style={index === 0 ? styles.coverCell : styles.cell}
            >
              <Image source={{ uri: photo.smallUrl }} style={styles.photo} />
              {index === 0 && (
                <View style={styles.badge}>
                  <StatusPill icon="star" label={t('bookingPage.photos.cover')} tint="green" />
                </View>
              )}
            </Touchable>
          ))}
        </View>
      )}
      <Text variant="secondary" color="textSecondary">
        {t(photos.length > 0 ? 'bookingPage.photos.hint' : 'bookingPage.photos.emptyHint', {
          maxCount: MAX_PHOTO_COUNT,
        })}
      </Text>
      <ErrorNotice error={error} message={findFieldErrorMessage(error)} />
      <Button
        icon="image-plus-outline"
        label={progress ? t('bookingPage.photos.uploading', progress) : t('bookingPage.photos.add')}
        variant="tinted"
        requiresConnection
        disabled={freeCount <= 0}
        isLoading={progress !== null}
        onPress={() => addPhotos(freeCount)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('bookingPage.photos.sheetTitle')}>
        <PhotoActions
          photo={openPhoto}
          isCover={openPhoto?.id === photos[0]?.id}
          onDone={closeSheet}
        />
      </Sheet>
    </Card>
  );
}

function usePhotoUpload(listingId) {
  const { imagePicker } = useDeviceServices();
  const upload = useWrite(buildPhotoUpload(usePropertyId(), listingId));
  const [progress, setProgress] = useState(null);

  async function addPhotos(maxCount) {
    const files = (await imagePicker.pickImages(maxCount).catch(showToastForError)) ?? [];
    for (const [index, file] of files.entries()) {
      setProgress({ position: index + 1, total: files.length });
      // `upload.error` shows why the remaining files were not sent.
      if (!(await upload.mutateAsync(file).catch(() => null))) break;
    }
    setProgress(null);
  }

  return { addPhotos, progress, error: upload.error };
}

function PhotoActions({ photo, isCover, onDone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const coverChange = useWriteAction({
    ...buildCoverChange(),
    successMessage: t('bookingPage.photos.coverChanged'),
    onSuccess: onDone,
  });
  const deletion = useWriteAction({
    ...buildPhotoDeletion(),
    successMessage: t('bookingPage.photos.removed'),
    onSuccess: onDone,
  });
  return (
    <>
      <Image source={{ uri: photo.url }} style={styles.photo} />
      {!isCover && (
        <Button
          icon="star-outline"
          label={t('bookingPage.photos.makeCover')}
          variant="tinted"
          requiresConnection
          isLoading={coverChange.isPending}
          onPress={() => coverChange.runAction(photo.id)}
        />
      )}
      <Button
        icon="trash-can-outline"
        label={t('bookingPage.photos.remove')}
        variant="dangerTinted"
        requiresConnection
        isLoading={deletion.isPending}
        onPress={() => deletion.runAction(photo.id)}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  coverCell: { width: '100%', padding: spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
}));
