import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { apiMock } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { Button } from '../../../components';
import { useConnectionStore } from '../../../stores/connectionStore';
import { scannerRoutes } from '../routes';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const PHOTO = { uri: 'file:///cache/Camera/1.jpg' };
const MRZ_TEXT = 'I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<\nD231458907UTO7408122F1204159<<<<<<<6';
const GUEST = {
  firstName: 'Anna',
  lastName: 'Gruber',
  birthDate: '1988-03-14',
  sex: 'F',
  nationality: 'AT',
  addressCountry: null,
  documentType: 'passport',
  documentNumber: 'U4821730',
};
const SCAN = { guest: GUEST, uncertainFields: [], expiryDate: '2027-06-10' };
const UNREADABLE_REPLY = [422, { code: 'unreadable_document' }];

function Viewfinder({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  return <View testID="viewfinder" {...props} />;
}

async function showBarcode(payload) {
  const viewfinder = await screen.findByTestId('viewfinder');
  await act(() => viewfinder.props.onBarcode(payload));
}

async function openScanner({ reply = [200, SCAN], isGranted = true, reservation } = {}) {
  apiMock.onGet('/reservations/reservation-1').reply(200, buildReservation(reservation));
  apiMock.onPost('/document-scans').reply(() => reply);
  apiMock.onPost('/guests').reply(201, { id: 'guest-1', ...GUEST });
  const camera = { Viewfinder, requestPermission: async () => isGranted, deletePhoto: jest.fn() };
  function PreviousScreen({ navigation }) {
    const params = { reservationId: 'reservation-1' };
    return <Button label="Open" onPress={() => navigation.navigate('ScanDocument', params)} />;
  }
  await renderScreen(PreviousScreen, { routes: scannerRoutes, services: { camera } });
  await pressButton('Open');
  return camera;
}

test('after 10 seconds it suggests manual entry and keeps scanning', async () => {
  await openScanner();
  await screen.findByText('Fit the document in the frame');

  await act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Keep trying, or enter details manually.')).toBeOnTheScreen();
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('the torch button turns the torch on', async () => {
  await openScanner();

  await pressButton('Turn the torch on');

  expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
});

test('with the camera denied, the manual form links to the system settings', async () => {
  await openScanner({ isGranted: false });

  await pressButton('Open settings');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

test('the shutter button is disabled offline', async () => {
  await openScanner();
  await screen.findByTestId('viewfinder');

  await act(() => useConnectionStore.setState({ isServerReachable: false }));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('a cancelled reservation takes no scan', async () => {
  await openScanner({ reservation: { status: 'cancelled' } });

  expect(await screen.findByText('Guests can’t be added')).toBeOnTheScreen();
});

test('an unknown barcode is not sent to the server', async () => {
  await openScanner();

  await showBarcode('https://example.com');

  expect(apiMock.history.post).toEqual([]);
});

test('refused MRZ text is sent once, although the camera reports it again', async () => {
  await openScanner({ reply: UNREADABLE_REPLY });
  await showBarcode(MRZ_TEXT);
  await screen.findByText('Couldn’t read the document');

  await showBarcode(MRZ_TEXT);

  expect(apiMock.history.post).toHaveLength(1);
});

test('MRZ text is sent again after a busy server has refused it', async () => {
  await openScanner({ reply: [429, { code: 'busy' }] });
  await showBarcode(MRZ_TEXT);
  await screen.findByText(/Keyrack is busy/);

  await showBarcode(MRZ_TEXT);

  expect(apiMock.history.post).toHaveLength(2);
});

test('an uncertain field is highlighted until it is edited', async () => {
  await openScanner({ reply: [200, { ...SCAN, uncertainFields: ['lastName'] }] });
  await pressButton('Take photo');
  await screen.findByText('Please check this');

  await userEvent.type(screen.getByLabelText('Last name'), 'a');

  expect(screen.queryByText('Please check this')).toBeNull();
});

test('a document is valid on its expiry date', async () => {
  await openScanner();

  await pressButton('Take photo');

  await screen.findByText('Document scanned');
  expect(screen.queryByText('This document has expired')).toBeNull();
});

test('an unreadable photo is deleted', async () => {
  const camera = await openScanner({ reply: UNREADABLE_REPLY });

  await pressButton('Take photo');

  await waitFor(() => expect(camera.deletePhoto).toHaveBeenCalledWith(PHOTO));
});

test('a photo is deleted if the screen closes during its upload', async () => {
  const { promise, resolve } = Promise.withResolvers();
  const camera = await openScanner({ reply: promise });
  await pressButton('Take photo');
  await pressButton('Close');

  await act(() => resolve([200, SCAN]));

  await waitFor(() => expect(camera.deletePhoto).toHaveBeenCalledWith(PHOTO));
});

test('by default, saving deletes the photo and keeps no copy', async () => {
  const camera = await openScanner();
  await pressButton('Take photo');

  await pressButton('Save');

  await waitFor(() => expect(camera.deletePhoto).toHaveBeenCalledWith(PHOTO));
  expect(apiMock.history.put).toEqual([]);
});

test('a copy that fails to upload is reported', async () => {
  apiMock.onPut('/guests/guest-1/document-copy').reply(429, { code: 'rate_limited' });
  await openScanner();
  await pressButton('Take photo');
  await userEvent.press(await screen.findByRole('switch'));

  await pressButton('Save');

  expect(await screen.findByText(/the copy of the document isn’t/)).toBeOnTheScreen();
});

test('a duplicate is found among cached guests, who have no document data', async () => {
  apiMock.onGet('/guests/guest-1').reply(200, { id: 'guest-1', ...GUEST });
  const guests = [{ id: 'guest-1', firstName: 'Anna', lastName: 'Gruber' }];
  await openScanner({ reservation: { guests } });

  await pressButton('Take photo');

  expect(await screen.findByText('Anna Gruber has the same document number.')).toBeOnTheScreen();
});
