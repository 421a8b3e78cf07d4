import type { DeviceLock } from '../../src/platform/deviceLock';

export function createFakeDeviceLock() {
  const deviceLock: DeviceLock = {
    isAvailable: jest.fn(() => Promise.resolve(true)),
    authenticate: jest.fn(() => Promise.resolve(true)),
    getUptimeMs: jest.fn(() => performance.now()),
    setSnapshotHidden: jest.fn(),
  };
  return jest.mocked(deviceLock);
}
