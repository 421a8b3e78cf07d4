import { findTranslation } from './dailyVerse';

const translations = ['en', 'tr'].map(language => ({
  language,
  text: 'Sample',
  footnotes: '',
  credit: { name: 'Translator', version: '1', url: '' },
}));

test.each([
  ['tr', 'tr'],
  ['da', 'en'],
  ['ar', undefined],
])('a reader of %s gets the translation %s', (language, expected) => {
  expect(findTranslation({ translations }, language)?.language).toBe(expected);
});
