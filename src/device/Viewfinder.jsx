import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

const BARCODE_SETTINGS = { barcodeTypes: ['pdf417', 'qr', 'aztec', 'datamatrix'] };
const JPEG_QUALITY = 0.7;
// A sensor's full resolution is slow to upload, and can exceed the server's limit.
const MAX_PIXEL_COUNT = 9_000_000;

/** Returns NaN for a preset name, such as "High". */
function countPixels(pictureSize) {
  const [width, height] = pictureSize.split('x');
  return Number(width) * Number(height);
}

function choosePictureSize(pictureSizes) {
  return pictureSizes
    .filter((size) => countPixels(size) <= MAX_PIXEL_COUNT)
    .sort((first, second) => countPixels(second) - countPixels(first))[0];
}

/** Fills its parent. `ref.current.takePhoto()` resolves to a file that FormData accepts. */
export function Viewfinder({ ref, isTorchOn, onBarcode, onFailure }) {
  const cameraRef = useRef(null);
  const isReadyRef = useRef(false);
  const [pictureSize, setPictureSize] = useState();

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // On Android, takePictureAsync never settles if the camera is not yet bound.
      if (!isReadyRef.current) throw new Error('takePhoto was called before onCameraReady.');
      const options = { quality: JPEG_QUALITY, shutterSound: false };
      const { uri } = await cameraRef.current.takePictureAsync(options);
      return { uri, name: 'document.jpg', type: 'image/jpeg' };
    },
  }));

  async function handleCameraReady() {
    isReadyRef.current = true;
    setPictureSize(choosePictureSize(await cameraRef.current.getAvailablePictureSizesAsync()));
  }

  return (
    <CameraView
      ref={cameraRef}
      enableTorch={isTorchOn}
      pictureSize={pictureSize}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is a display value, which can be just the holder's name.
      onBarcodeScanned={({ raw, data }) => onBarcode(raw ?? data ?? '')}
      onCameraReady={handleCameraReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
