import { EventEmitter } from 'node:events';

import type { Socket } from '../../src/platform/sockets';
import type { LiveChange } from '../../src/services/generated';

/** It emits nothing by itself: a test plays the server with `emit` and `emitChanges`. */
class FakeSocket extends EventEmitter implements Socket {
  readonly send = jest.fn();
  readonly close = jest.fn();
  readonly addEventListener = this.on.bind(this);

  emitChanges(...changes: LiveChange[]): void {
    this.emit('message', { data: JSON.stringify({ changes }) });
  }
}

export function createFakeSockets() {
  let latestSocket = new FakeSocket();
  return {
    openSocket: jest.fn(() => (latestSocket = new FakeSocket())),
    getLatestSocket: () => latestSocket,
  };
}
