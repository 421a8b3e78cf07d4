import { parseWholeNumber } from './numbers';

test.each(['85', ' 85 ', '٨٥', '۸۵'])('%j is 85', text => {
  expect(parseWholeNumber(text)).toBe(85);
});

test.each(['', '8.5', '-1', '1e2'])('%j is not a whole number', text => {
  expect(parseWholeNumber(text)).toBeNaN();
});
