import ar from './locales/ar';
import en from './locales/en';

export const languages = {
  en: { nativeName: 'English', translation: en },
  ar: { nativeName: 'العربية', translation: ar },
};

export type LanguageCode = keyof typeof languages;

export const LANGUAGE_CODES = Object.keys(languages) as LanguageCode[];

/** Returns the first of `preferredCodes` that the app has, or English. */
export function findSupportedLanguage(preferredCodes: string[]): LanguageCode {
  return (
    preferredCodes.find((code): code is LanguageCode => code in languages) ??
    'en'
  );
}

export function isRightToLeft(languageCode: string): boolean {
  return languageCode === 'ar' || languageCode === 'ur';
}
