import ar from './locales/ar.json';
import bs from './locales/bs.json';
import da from './locales/da.json';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import nl from './locales/nl.json';
import so from './locales/so.json';
import sv from './locales/sv.json';
import tr from './locales/tr.json';
import ur from './locales/ur.json';

export const languages = {
  en: { nativeName: 'English', translation: en },
  ar: { nativeName: 'العربية', translation: ar },
  ur: { nativeName: 'اردو', translation: ur },
  bs: { nativeName: 'Bosanski', translation: bs },
  da: { nativeName: 'Dansk', translation: da },
  de: { nativeName: 'Deutsch', translation: de },
  fr: { nativeName: 'Français', translation: fr },
  nl: { nativeName: 'Nederlands', translation: nl },
  so: { nativeName: 'Soomaali', translation: so },
  sv: { nativeName: 'Svenska', translation: sv },
  tr: { nativeName: 'Türkçe', translation: tr },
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
