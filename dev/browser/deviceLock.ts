import type { DeviceLock } from '../../src/platform/deviceLock';

/** The prompt is a confirm dialog. The localStorage key `device.hasNoLock` removes the phone's lock. */
export const browserDeviceLock: DeviceLock = {
  isAvailable: () => Promise.resolve(!localStorage.getItem('device.hasNoLock')),
  authenticate: ({ message }) =>
    new Promise(resolve => setTimeout(() => resolve(window.confirm(message)))),
  getUptimeMs: () => performance.now(),
  setSnapshotHidden: () => undefined,
};
