import { useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { TEST_DOCUMENTS } from './testDocuments';
import { OptionSheet, TextButton } from '../../src/components';
import { spacing } from '../../src/theme';
import { getDevApiUrl } from '../apiUrl';

const OPTIONS = TEST_DOCUMENTS.map(({ label }) => ({ label, value: label }));

function getPhotoUrl(photoName) {
  return `${getDevApiUrl()}/dev/document-photos/${photoName}`;
}

/** Shows a chosen test document to the app. Without a photo chosen, the shutter takes a blurred one. */
export function TestViewfinder({ ref, onBarcode }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [testDocument, setTestDocument] = useState(null);
  const photoName = testDocument?.photoName;

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const response = await fetch(getPhotoUrl(photoName ?? 'blurred-passport'));
      return response.blob();
    },
  }));

  function showDocument(label) {
    const chosenDocument = TEST_DOCUMENTS.find((candidate) => candidate.label === label);
    setTestDocument(chosenDocument);
    if (chosenDocument.barcode) onBarcode(chosenDocument.barcode);
  }

  return (
    <>
      {photoName && <Image source={{ uri: getPhotoUrl(photoName) }} style={styles.picture} />}
      <View style={styles.menu}>
        <TextButton
          label="Samples"
          icon="flask-outline"
          color="onHeader"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Test documents"
        options={OPTIONS}
        value={testDocument?.label}
        onChange={showDocument}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The offset centers the document in the guide frame.
  picture: { position: 'absolute', top: -116, right: 0, bottom: 0, left: 0 },
  menu: { position: 'absolute', zIndex: 1, left: spacing.lg, bottom: 30 },
});
