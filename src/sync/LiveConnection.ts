import { z } from 'zod';

import { calculateRetryDelay } from './RetryingTask';

const messageSchema = z.object({ version: z.number() });

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

interface LiveConnectionOptions {
  openSocket: () => LiveSocket;
  getAccessToken: () => string | undefined;
  onVersion: (version: number) => void;
}

/** Receives the workspace's version after each write. Polling covers whatever it misses. */
export class LiveConnection {
  private socket: LiveSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled && !this.socket) this.connect();
    if (!isEnabled && this.socket) {
      clearTimeout(this.timer);
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private connect(): void {
    const { openSocket, getAccessToken, onVersion } = this.options;
    const socket = openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ token: getAccessToken() }));
    socket.onmessage = (event) => {
      this.failureCount = 0;
      onVersion(messageSchema.parse(JSON.parse(event.data)).version);
    };
    socket.onclose = () => {
      this.failureCount += 1;
      this.timer = setTimeout(() => this.connect(), calculateRetryDelay(this.failureCount));
    };
    this.socket = socket;
  }
}
