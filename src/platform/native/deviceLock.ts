import Biometrics from 'react-native-biometrics';

import type { DeviceLock } from '../deviceLock';

const biometrics = new Biometrics({ allowDeviceCredentials: true });

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await biometrics.isSensorAvailable()).available,
  authenticate: ({ message, cancelLabel }) =>
    biometrics
      .simplePrompt({ promptMessage: message, cancelButtonText: cancelLabel })
      .then(
        ({ success }) => success,
        () => false,
      ),
};
