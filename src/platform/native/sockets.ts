import type { Sockets } from '../sockets';

export const sockets: Sockets = {};
