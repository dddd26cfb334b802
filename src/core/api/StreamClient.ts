import type { ClientMessage, ServerMessage, ServerMessageOf } from './types';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
/** Prices arrive every second, so a connection that is silent for this long is half-open. */
export const IDLE_TIMEOUT_MS = 20_000;

type StreamStatus = 'open' | 'closed';

/** React Native's constructor. A browser's ignores `options`. */
type WebSocketWithHeaders = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

interface StreamOptions {
  getUrl(): string;
  getLanguage(): string;
  getAccessToken(): string | undefined;
  onTokenRejected(token: string): void;
}

/** A WebSocket that reconnects, and then restores its authentication and subscriptions. */
export class StreamClient {
  /** The language of the server's error messages, which a connection keeps from its handshake. */
  language = '';

  private readonly options: StreamOptions;
  private readonly subscriberCounts = new Map<string, number>();
  private readonly messageListeners = new Set<(message: ServerMessage) => void>();
  private readonly statusListeners = new Set<(status: StreamStatus) => void>();
  private socket: WebSocket | null = null;
  /** The idle timeout while there is a socket, and the reconnection delay while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** The tokens sent on this connection that await an answer. The server answers in order. */
  private unansweredTokens: string[] = [];

  constructor(options: StreamOptions) {
    this.options = options;
  }

  /** Opens a connection immediately, replacing any existing one. */
  connect(): void {
    this.disconnect();
    this.language = this.options.getLanguage();
    const headers = { 'Accept-Language': this.language };
    const socket = new (WebSocket as WebSocketWithHeaders)(this.options.getUrl(), [], {
      headers,
    });
    this.socket = socket;
    this.unansweredTokens = [];
    socket.onopen = () => this.handleOpen();
    socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data));
    socket.onclose = () => this.scheduleReconnect();
    this.restartIdleTimer();
  }

  /** Closes the connection until the next `connect`. Subscriptions and listeners are kept. */
  disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  /** Drops the current connection, if any, and opens another after an exponential backoff. */
  scheduleReconnect(): void {
    if (!this.socket) {
      return;
    }
    this.disconnect();
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter spreads the reconnections of all clients after a server restart.
    this.timer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
    this.emitStatus('closed');
  }

  isOpen(): boolean {
    return this.socket?.readyState === WebSocket.OPEN;
  }

  /** Discards `message` when the connection is not open. */
  send(message: ClientMessage): void {
    if (this.isOpen()) {
      this.socket?.send(JSON.stringify(message));
    }
  }

  /** Sends the current access token. */
  authenticate(): void {
    const token = this.options.getAccessToken();
    if (token && this.isOpen()) {
      this.unansweredTokens.push(token);
      this.send({ type: 'auth', token });
    }
  }

  /** Keeps `channel` subscribed until every caller has called its returned function. */
  subscribe(channel: string): () => void {
    const subscriberCount = this.subscriberCounts.get(channel) ?? 0;
    this.subscriberCounts.set(channel, subscriberCount + 1);
    if (subscriberCount === 0) {
      this.send({ type: 'subscribe', channel });
    }
    return () => this.releaseChannel(channel);
  }

  /** Repeats an active subscription, which makes the server send a new snapshot. */
  resubscribe(channel: string): void {
    if (this.subscriberCounts.has(channel)) {
      this.send({ type: 'unsubscribe', channel });
      this.send({ type: 'subscribe', channel });
    }
  }

  onMessage<Type extends ServerMessage['type']>(
    type: Type,
    listener: (message: ServerMessageOf<Type>) => void,
  ): () => void {
    const filteredListener = (message: ServerMessage) => {
      if (message.type === type) {
        listener(message as ServerMessageOf<Type>);
      }
    };
    this.messageListeners.add(filteredListener);
    return () => this.messageListeners.delete(filteredListener);
  }

  /** Reports each opened and each lost connection. `disconnect` is not reported. */
  onStatus(listener: (status: StreamStatus) => void): () => void {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  private releaseChannel(channel: string): void {
    const subscriberCount = this.subscriberCounts.get(channel) ?? 0;
    if (subscriberCount > 1) {
      this.subscriberCounts.set(channel, subscriberCount - 1);
    } else if (this.subscriberCounts.delete(channel)) {
      this.send({ type: 'unsubscribe', channel });
    }
  }

  private handleOpen(): void {
    this.authenticate();
    for (const channel of this.subscriberCounts.keys()) {
      this.send({ type: 'subscribe', channel });
    }
    this.emitStatus('open');
  }

  private handleMessage(message: ServerMessage): void {
    // Public channels also flow on a connection that is dropped for its failed authentication.
    if (message.type === 'authenticated') {
      this.failureCount = 0;
      this.unansweredTokens.shift();
    } else if (message.type === 'error' && message.code === 'unauthorized') {
      const rejectedToken = this.unansweredTokens.shift();
      if (rejectedToken) this.options.onTokenRejected(rejectedToken);
    }
    this.restartIdleTimer();
    for (const listener of [...this.messageListeners]) {
      listener(message);
    }
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
  }

  private emitStatus(status: StreamStatus): void {
    for (const listener of [...this.statusListeners]) {
      listener(status);
    }
  }
}
