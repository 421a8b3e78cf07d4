// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import './momentLocales';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as v from 'valibot';

import type { Observable } from '../utils/observable';
import { describeValidationIssue } from './errorMessages';
import { isolateText } from './formatText';
import { type LanguageCode, languages } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Pick<typeof languages.en, 'translation'>;
  }
}

void i18next.use(initReactI18next).init({
  resources: languages,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React needs no HTML escaping, so the hook isolates each value's text direction instead.
  interpolation: { escape: isolateText },
});

v.setGlobalMessage(describeValidationIssue);

/** Makes the UI follow `language`. */
export async function startI18n(
  language: Observable<LanguageCode>,
): Promise<void> {
  language.subscribe(() => void i18next.changeLanguage(language.get()));
  await i18next.changeLanguage(language.get());
}
