import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { getUniqueId } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';

import type { Device, Haptics } from '../device';

export const device: Device = {
  getId: getUniqueId,
  listLanguageCodes: () =>
    getLocales().flatMap(locale => locale.languageCode ?? []),
  createUuid: randomUUID,
};

export const haptics: Haptics = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
};
