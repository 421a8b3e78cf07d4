import type { PushGateway } from '../pushGateway';

export const pushGateway: PushGateway = {};
