import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { isRightToLeft } from '../i18n/languages';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the phone's text size is large enough that rows must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns the direction of the app's language, which `I18nManager.isRTL` does not follow. */
export function useDirection(): 'ltr' | 'rtl' {
  return isRightToLeft(useTranslation().i18n.language) ? 'rtl' : 'ltr';
}
