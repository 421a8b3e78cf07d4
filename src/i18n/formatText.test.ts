import './index';

import i18next from 'i18next';

import { isolateText } from './formatText';

test.each([
  ['en', 'Aisha', 'Aisha'],
  ['en', 'عائشة', '\u200E\u2068عائشة\u2069'],
  ['ur', 'عائشة', 'عائشة'],
  ['ur', 'Qur’an 2', '\u200F\u2068Qur’an 2\u2069'],
])(
  'in %s, %s is isolated only if it runs against the UI',
  async (language, text, expected) => {
    await i18next.changeLanguage(language);

    expect(isolateText(text)).toBe(expected);
  },
);
