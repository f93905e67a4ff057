import { httpClient } from './httpClient';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat after 30 seconds without a message.
const IDLE_TIMEOUT_MS = 75_000;

/** The WebSocket to the server. It reconnects until it is closed or its token is revoked. */
export class LiveUpdateSocket {
  #options;
  #webSocket = null;
  #reconnectTimeout = null;
  #failureCount = 0;

  /** @param {{ deviceToken: string, onMessage: Function, onRevoked: Function }} options */
  constructor(options) {
    this.#options = options;
    this.reconnect();
  }

  /** Replaces the connection, which can be dead without having reported it. */
  reconnect() {
    this.close();
    const { deviceToken } = this.#options;
    const url = httpClient.getUri({ url: '/live-updates' }).replace(/^http/, 'ws');
    this.#webSocket = new WebSocket(url);
    this.#webSocket.onopen = () => this.sendMessage({ type: 'authenticate', deviceToken });
    this.#webSocket.onmessage = ({ data }) => this.#handleMessage(JSON.parse(data));
    this.#webSocket.onclose = ({ code }) => this.#handleClose(code);
    this.#scheduleReconnect(CONNECT_TIMEOUT_MS);
  }

  /** Drops `message` while disconnected. */
  sendMessage(message) {
    if (this.#webSocket?.readyState === WebSocket.OPEN) {
      this.#webSocket.send(JSON.stringify(message));
    }
  }

  close() {
    clearTimeout(this.#reconnectTimeout);
    if (!this.#webSocket) return;
    Object.assign(this.#webSocket, { onopen: null, onmessage: null, onclose: null });
    this.#webSocket.close();
    this.#webSocket = null;
  }

  #handleMessage(message) {
    this.#failureCount = 0;
    this.#scheduleReconnect(IDLE_TIMEOUT_MS);
    this.#options.onMessage(message);
  }

  #handleClose(code) {
    this.close();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.#options.onRevoked();
      return;
    }
    const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.#failureCount, MAX_RETRY_DELAY_MS);
    this.#failureCount += 1;
    // The jitter keeps all phones from reconnecting at once after a server restart.
    this.#scheduleReconnect(delay * (0.5 + Math.random() / 2));
  }

  #scheduleReconnect(delay) {
    clearTimeout(this.#reconnectTimeout);
    this.#reconnectTimeout = setTimeout(() => this.reconnect(), delay);
  }
}
