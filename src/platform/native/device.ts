import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import {
  getBuildNumber,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';

import type { Device, Haptics } from '../device';

export const device: Device = {
  getId: getUniqueId,
  listLanguageCodes: () =>
    getLocales().flatMap(locale => locale.languageCode ?? []),
  createUuid: randomUUID,
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};

export const haptics: Haptics = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
};
