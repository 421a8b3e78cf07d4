import * as v from 'valibot';

import type { Platform } from '../../platform';
import type { Socket } from '../../platform/sockets';
import { isInForeground, subscribeToResume } from '../appLifecycle';
import type { LiveChange, LiveCredentials } from '../generated';
import { vLiveMessage } from '../generated/valibot.gen';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** The close code with which the server refuses the session token or the membership. */
const POLICY_VIOLATION = 1008;

const vMessageText = v.pipe(v.string(), v.parseJson(), vLiveMessage);

/** Keeps one authenticated socket open while the app is in the foreground. */
export class LiveConnection {
  private socket: Socket | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly platform: Platform,
    private readonly credentials: LiveCredentials,
    private readonly onChanges: (changes: LiveChange[]) => void,
  ) {}

  /** Returns the function that stops it. */
  start(): () => void {
    const { platform } = this;
    if (isInForeground(platform)) {
      this.openSocket();
    }
    const unsubscribeResume = subscribeToResume(platform, () =>
      this.openSocket(),
    );
    const unsubscribeAppState = platform.appState.subscribe(() => {
      if (!isInForeground(platform)) {
        this.closeSocket();
      }
    });
    return () => {
      unsubscribeResume();
      unsubscribeAppState();
      this.closeSocket();
    };
  }

  /** Replaces any current socket, which a change of network may have left half open. */
  private openSocket(): void {
    this.closeSocket();
    const { sockets, apiBaseUrl } = this.platform;
    const socket = sockets.openSocket(
      `${apiBaseUrl.replace(/^http/, 'ws')}/live`,
    );
    this.socket = socket;
    socket.addEventListener('open', () =>
      socket.send(JSON.stringify(this.credentials)),
    );
    socket.addEventListener(
      'message',
      ({ data }) => socket === this.socket && this.handleMessage(data),
    );
    socket.addEventListener(
      'close',
      ({ code }) => socket === this.socket && this.handleClose(code),
    );
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = undefined;
    socket?.close();
    clearTimeout(this.retryTimer);
  }

  private handleMessage(data: unknown): void {
    const message = v.safeParse(vMessageText, data);
    if (message.success) {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.onChanges(message.output.changes);
    }
  }

  private handleClose(code: number): void {
    this.socket = undefined;
    if (code === POLICY_VIOLATION) {
      this.onChanges([{ tag: 'account' }]);
    }
    // The jitter spreads the reconnections that follow a server's restart.
    const delayMs = this.retryDelayMs * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(() => this.openSocket(), delayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}
