import { parsePastedCode } from './linkCodes';

test.each([
  'hudur://join/ABCDOI234567',
  'https://example.org/invite/ABCDOI234567?lang=ar',
  'Ask for a place:\nhttps://example.org/join/abcdoi234567.',
  '\u200F abcd-0123 4567\n',
])('%j holds a code', text => {
  expect(parsePastedCode(text)).toBe('ABCDOI234567');
});

test.each(['', 'hello', 'https://example.org/other/ABCDOI234567'])(
  '%j holds no code',
  text => {
    expect(parsePastedCode(text)).toBeUndefined();
  },
);
