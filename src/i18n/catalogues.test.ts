import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES, languages } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalogue(catalogue: object, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(
    ([key, value]: [string, string | object]) =>
      typeof value === 'string'
        ? [[prefix + key, value] as [string, string]]
        : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function readSources(directory: string, namePattern: RegExp): string {
  const root = path.join(__dirname, '../..', directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(name => namePattern.test(name) && !/[._]test\.|\.gen\./.test(name))
    .map(name => readFileSync(path.join(root, name), 'utf8'))
    .join('\n');
}

const english = new Map(flattenCatalogue(languages.en.translation));

/** Returns `key` without its plural suffix. An error code such as `too_many` has none. */
function getBaseKey(key: string): string {
  const baseKey = key.replace(PLURAL_SUFFIX, '');
  return english.has(`${baseKey}_other`) ? baseKey : key;
}

/** A form for zero, one or two may spell its count out. */
function listPlaceholders(text: string, key: string): string[] {
  const placeholders = new Set(text.match(/{{.*?}}/g));
  if (/_(zero|one|two)$/.test(key)) {
    placeholders.delete('{{count}}');
  }
  return [...placeholders].sort();
}

describe.each(LANGUAGE_CODES)('the %s catalogue', code => {
  const entries = flattenCatalogue(languages[code].translation);

  test('has every English key, with each of its plural forms, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = new Set(
      [...english.keys()].flatMap(key =>
        getBaseKey(key) === key
          ? key
          : pluralCategories.map(category => `${getBaseKey(key)}_${category}`),
      ),
    );

    expect(entries.map(([key]) => key).sort()).toEqual(
      [...expectedKeys].sort(),
    );
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = entries.filter(([key, text]) => {
      const englishText =
        english.get(key) ?? english.get(`${getBaseKey(key)}_other`) ?? '';
      return (
        listPlaceholders(text, key).join() !==
        listPlaceholders(englishText, key).join()
      );
    });

    expect(mismatches).toEqual([]);
  });
});

test('every key is used', () => {
  const appSource = readSources('src', /\.tsx?$/);
  const serverSource = readSources('server/internal', /\.go$/);
  // A template such as `register.statuses.${status}` uses every key that it can produce.
  const templates = [...appSource.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template = '']) =>
      new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );

  const unusedKeys = [...english.keys()].map(getBaseKey).filter(key => {
    const errorCode = /^\w+\.errors\.(\w+)$/.exec(key)?.[1];
    const isErrorCodeUsed =
      errorCode &&
      (serverSource.includes(`"${errorCode}"`) ||
        appSource.includes(`'${errorCode}'`));
    return (
      !isErrorCodeUsed &&
      !appSource.includes(`'${key}'`) &&
      !templates.some(template => template.test(key))
    );
  });

  expect(unusedKeys).toEqual([]);
});

test('no error code is defined by two features', () => {
  const codes = [...english.keys()].flatMap(
    key => /^\w+\.errors\.(\w+)$/.exec(key)?.[1] ?? [],
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});
