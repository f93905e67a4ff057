import { PROPERTY } from './fixtures';
import { createPushService } from '../src/device/createPushService';

export function buildNotification(fields) {
  return {
    id: 'notification-1',
    kind: 'new',
    propertyId: PROPERTY.id,
    propertyName: PROPERTY.name,
    reservationId: 'reservation-1',
    parameters: {
      guestName: 'Lena Hoffmann',
      unitName: 'Lake Suite',
      channelName: 'Airbnb',
      arrival: '2027-06-10',
      departure: '2027-06-14',
    },
    sentAt: '2027-06-10T10:00:00Z',
    read: false,
    ...fields,
  };
}

/** The real PushService, on mocks of the platform's parts. `parts` replaces some of them. */
export function createTestPushService({ permission = 'granted', ...parts } = {}) {
  let storedToken = null;
  return createPushService({
    platform: 'android',
    tray: {
      getPermission: async () => permission,
      requestPermission: jest.fn(),
      openSettings: jest.fn(),
      displayAlert: jest.fn(),
      dismissAlerts: jest.fn(),
      setPressHandler: jest.fn(),
    },
    deviceTokenStorage: {
      loadToken: async () => storedToken,
      async saveToken(token) {
        storedToken = token;
      },
      async deleteToken() {
        storedToken = null;
      },
    },
    backgroundFetch: { defineTask: jest.fn(), scheduleTask: jest.fn(), cancelTask: jest.fn() },
    foregroundService: {
      startService: jest.fn(),
      stopService: jest.fn(),
      isBatteryOptimized: jest.fn(async () => false),
      openBatterySettings: jest.fn(),
    },
    ...parts,
  });
}

/** Replaces WebSocket, and returns the list to which each new socket is added. */
export function mockWebSocket() {
  const sockets = [];
  globalThis.WebSocket = class MockWebSocket {
    static OPEN = 1;
    readyState = MockWebSocket.OPEN;
    sentMessages = [];
    close = jest.fn();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    send(json) {
      this.sentMessages.push(JSON.parse(json));
    }

    receiveMessage(message) {
      this.onmessage({ data: JSON.stringify(message) });
      return jest.advanceTimersByTimeAsync(0);
    }
  };
  return sockets;
}
