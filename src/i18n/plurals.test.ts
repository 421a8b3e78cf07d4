import type { i18n } from 'i18next';

test('Arabic plurals work without Intl.PluralRules, which Hermes lacks', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  jest.requireActual('./index');
  const i18next = jest.requireActual<i18n>('i18next');

  const usedKeys = [1, 2, 3, 11, 100].map(
    count =>
      i18next.t('common.learnerCount', {
        lng: 'ar',
        count,
        returnDetails: true,
      }).exactUsedKey,
  );

  expect(usedKeys.map(key => key.split('_')[1])).toEqual([
    'one',
    'two',
    'few',
    'many',
    'other',
  ]);
});
