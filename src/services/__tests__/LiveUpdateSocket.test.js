import { mockWebSocket } from '../../../jest/pushService';
import { httpClient } from '../httpClient';
import { LiveUpdateSocket } from '../LiveUpdateSocket';

function openSocket() {
  httpClient.defaults.baseURL = 'https://keyrack.example/api/';
  const webSockets = mockWebSocket();
  const onRevoked = jest.fn();
  const socket = new LiveUpdateSocket({ deviceToken: 'token-1', onMessage: jest.fn(), onRevoked });
  return { socket, webSockets, onRevoked };
}

test('the token is sent in the first message, not in the URL', () => {
  const [webSocket] = openSocket().webSockets;

  webSocket.onopen();

  expect(webSocket.url).toBe('wss://keyrack.example/api/live-updates');
  expect(webSocket.sentMessages).toEqual([{ type: 'authenticate', deviceToken: 'token-1' }]);
});

test('a lost connection is reopened within a second', () => {
  const { webSockets } = openSocket();

  webSockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(webSockets).toHaveLength(2);
});

test('a connection that misses two heartbeats is replaced', async () => {
  const { webSockets } = openSocket();
  await webSockets[0].receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(60_000);
  expect(webSockets).toHaveLength(1);
  jest.advanceTimersByTime(15_000);
  expect(webSockets).toHaveLength(2);
});

test('a revoked token is reported and not retried', () => {
  const { webSockets, onRevoked } = openSocket();

  webSockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(120_000);

  expect(onRevoked).toHaveBeenCalledTimes(1);
  expect(webSockets).toHaveLength(1);
});

test('a closed socket does not reconnect', () => {
  const { socket, webSockets } = openSocket();

  socket.close();
  jest.advanceTimersByTime(120_000);

  expect(webSockets).toHaveLength(1);
});
