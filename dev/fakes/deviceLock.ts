import type { DeviceLock } from '../../src/platform/deviceLock';

export function createFakeDeviceLock() {
  const deviceLock: DeviceLock = {
    isAvailable: jest.fn(() => Promise.resolve(true)),
    authenticate: jest.fn(() => Promise.resolve(true)),
  };
  return jest.mocked(deviceLock);
}
