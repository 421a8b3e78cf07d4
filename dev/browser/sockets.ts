import type { Sockets } from '../../src/platform/sockets';

export const browserSockets: Sockets = {
  openSocket: url => new WebSocket(url),
};
