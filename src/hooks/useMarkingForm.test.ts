import * as v from 'valibot';

import { vMarkingForm } from './useMarkingForm';

test.each([
  ['٨٥', 85],
  ['۸۵', 85],
  ['0', 0],
  [' ', undefined],
])('the mark typed as "%s" is %s', (mark, expected) => {
  expect(v.parse(vMarkingForm, { mark, feedback: '' }).mark).toBe(expected);
});

test.each(['101', '-1', '8.5', 'A'])('the mark "%s" is invalid', mark => {
  expect(v.is(vMarkingForm, { mark, feedback: '' })).toBe(false);
});
