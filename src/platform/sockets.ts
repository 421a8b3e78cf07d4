/** The part of the standard WebSocket that the app uses. */
export interface Socket {
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(
    type: 'message',
    listener: (event: { data: unknown }) => void,
  ): void;
  /** Also follows a failure to connect. */
  addEventListener(
    type: 'close',
    listener: (event: { code: number }) => void,
  ): void;
  send(text: string): void;
  close(): void;
}

export interface Sockets {
  openSocket(url: string): Socket;
}
