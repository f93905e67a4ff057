import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { Viewfinder } from '../Viewfinder';

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      getAvailablePictureSizesAsync: async () => ['High', '640x480', '3264x2448', '8160x6120'],
    }));
    return <View testID="camera" {...props} />;
  }
  return { CameraView };
});

test('a barcode is reported with its raw payload instead of its display value', async () => {
  const onBarcode = jest.fn();
  await render(<Viewfinder onBarcode={onBarcode} />);

  await fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { raw: 'ANSI 6', data: 'ANNA' });

  expect(onBarcode).toHaveBeenCalledWith('ANSI 6');
});

test('photos have the largest size of at most 9 megapixels', async () => {
  await render(<Viewfinder />);

  await fireEvent(screen.getByTestId('camera'), 'cameraReady');

  expect(screen.getByTestId('camera')).toHaveProp('pictureSize', '3264x2448');
});

test('taking a photo fails until the camera is ready', async () => {
  const ref = createRef();
  await render(<Viewfinder ref={ref} />);

  await expect(ref.current.takePhoto()).rejects.toThrow('before onCameraReady');
});
