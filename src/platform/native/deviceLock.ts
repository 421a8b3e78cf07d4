import { requireNativeModule } from 'expo';
import i18next from 'i18next';
import Biometrics from 'react-native-biometrics';

import type { DeviceLock } from '../deviceLock';

const biometrics = new Biometrics({ allowDeviceCredentials: true });

/** Implemented in modules/lock-support. */
const lockSupport = requireNativeModule<{
  getUptimeMs(): number;
  /** Android only. */
  setSnapshotHidden?(isHidden: boolean): void;
}>('LockSupport');

export const deviceLock: DeviceLock = {
  isAvailable: () =>
    biometrics.isSensorAvailable().then(
      ({ available }) => available,
      () => false,
    ),
  authenticate: ({ message, cancelLabel }) =>
    biometrics
      .simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
        // The library's default is English in every language.
        fallbackPromptMessage: i18next.t('lock.usePasscode'),
      })
      .then(
        ({ success }) => success,
        () => false,
      ),
  getUptimeMs: () => lockSupport.getUptimeMs(),
  setSnapshotHidden: isHidden => lockSupport.setSnapshotHidden?.(isHidden),
};
