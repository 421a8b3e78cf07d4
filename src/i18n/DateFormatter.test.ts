import './index';

import moment from 'moment';

import { DateFormatter } from './DateFormatter';
import { LANGUAGE_CODES } from './languages';

test('every language has a moment locale', () => {
  expect(moment.locales().sort()).toEqual([...LANGUAGE_CODES].sort());
});

test.each(LANGUAGE_CODES)('%s dates have ASCII digits', language => {
  const dates = new DateFormatter(language, 'Europe/Copenhagen', '2027-01-09');

  expect(dates.formatShortDate('2028-03-17').match(/\d+/g)).toEqual([
    '17',
    '2028',
  ]);
});
