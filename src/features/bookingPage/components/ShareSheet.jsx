import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  Sheet,
  showSuccessToast,
  showToastForError,
  Text,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { radii } from '../../../theme';

function decodeDataUri(uri) {
  return Uint8Array.from(atob(uri.split(',')[1]), (character) => character.charCodeAt(0));
}

export function ShareSheet({ page: { url, slug, qrCodeUri }, isOpen, onClose }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();

  async function copyLink() {
    await setStringAsync(url);
    onClose();
    showSuccessToast(t('bookingPage.share.copied'));
  }

  function shareQrCode() {
    const file = { name: `${slug}.png`, mimeType: 'image/png', content: decodeDataUri(qrCodeUri) };
    sharing.shareFile(file).catch(showToastForError);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('bookingPage.share.title')}
      subtitle={t('bookingPage.share.hint')}
    >
      <Image
        accessible
        aria-label={t('bookingPage.share.qrCode')}
        source={{ uri: qrCodeUri }}
        style={styles.qrCode}
      />
      <Text variant="secondary" color="textSecondary" isCentered isSingleLine selectable>
        {url}
      </Text>
      <Button
        icon="share-variant-outline"
        label={t('bookingPage.share.link')}
        onPress={() => sharing.shareText(url)}
      />
      <ButtonRow>
        <Button
          icon="content-copy"
          label={t('bookingPage.share.copy')}
          variant="tinted"
          onPress={copyLink}
        />
        <Button
          icon="qrcode"
          label={t('bookingPage.share.saveQrCode')}
          variant="tinted"
          onPress={shareQrCode}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qrCode: { width: 220, height: 220, alignSelf: 'center', borderRadius: radii.control },
});
