import i18next from 'i18next';

import { joinDetails } from '../../i18n/formatText';
import { isRightToLeft } from '../../i18n/languages';
import { ACCOUNT_SCOPE, type CachedResource } from '../cache/ResponseCache';
import {
  type DailyVerse,
  getDailyVerse,
  type VerseCredit,
  type VerseTranslation,
} from '../generated';
import { vDailyVerse } from '../generated/valibot.gen';

/** It is in the account's scope, because each prefetch prunes a membership's scope. */
export const verseResource: CachedResource<DailyVerse> = {
  scope: ACCOUNT_SCOPE,
  key: 'verse',
  tags: ['verse'],
  schema: vDailyVerse,
  fetchResponse: () => getDailyVerse(),
};

/** Returns the translation in `language`, or else in English. Arabic readers get no substitute. */
export function findTranslation(
  { translations }: Pick<DailyVerse, 'translations'>,
  language: string,
): VerseTranslation | undefined {
  const fallbackLanguage = language === 'ar' ? undefined : 'en';
  return (
    translations.find(translation => translation.language === language) ??
    translations.find(translation => translation.language === fallbackLanguage)
  );
}

/** "Ash-Sharh 94:6". */
export function formatVerseReference(verse: DailyVerse): string {
  const name = isRightToLeft(i18next.language)
    ? verse.surahArabicName
    : verse.surahName;
  return `${name} ${verse.surah}:${verse.ayah}`;
}

export function formatVerseCredit({ name, version }: VerseCredit): string {
  return joinDetails(name, version);
}
