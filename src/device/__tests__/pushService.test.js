import * as SecureStore from 'expo-secure-store';

import { mockWebSocket } from '../../../jest/pushService';
import { httpClient } from '../../services/httpClient';
import { pushService } from '../pushService';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('@notifee/react-native', () => ({}));

test('registering the device stores its token for the background task', async () => {
  httpClient.defaults.baseURL = 'https://keyrack.example';
  mockWebSocket();

  await pushService.registerDevice('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'device-token',
    'token-1',
    expect.anything(),
  );
});
