import '../i18n';

import * as v from 'valibot';

import { MAX_RESOURCE_BYTES } from '../constants/uploadLimits';
import { buildResourceSchema, normalizeUrl } from './resourceForm';

const values = { title: 'Chart', topic: '', file: null, url: '' };

test.each([
  [' example.org/Page ', 'https://example.org/Page'],
  ['example.org:8080', 'https://example.org:8080'],
  ['Http://example.org', 'http://example.org'],
])('normalizeUrl turns "%s" into %s', (text, expected) => {
  expect(normalizeUrl(text)).toBe(expected);
});

test.each(['', 'javascript:void(0)', 'two words'])(
  'the link "%s" is invalid',
  url => {
    expect(v.is(buildResourceSchema('link'), { ...values, url })).toBe(false);
  },
);

test.each([
  [MAX_RESOURCE_BYTES, true],
  [MAX_RESOURCE_BYTES + 1, false],
])('a file of %i bytes has validity %s', (size, expected) => {
  const file = { uri: 'file:///chart.pdf', name: 'chart.pdf', type: '', size };

  expect(v.is(buildResourceSchema('file'), { ...values, file })).toBe(expected);
});
