import type { Sockets } from '../sockets';

export const sockets: Sockets = { openSocket: url => new WebSocket(url) };
