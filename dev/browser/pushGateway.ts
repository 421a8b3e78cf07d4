import type { PushGateway } from '../../src/platform/pushGateway';

export const browserPushGateway: PushGateway = {};
