import '../i18n';

import i18next from 'i18next';
import moment from 'moment-timezone';

import { addDays, getLocalDate } from './dates';

afterEach(() => void moment.tz.setDefault());

test('the date is the masjid’s when the phone’s time zone is already in the next day', () => {
  moment.tz.setDefault('Asia/Karachi');

  expect(getLocalDate('2027-01-16T20:30:00Z', 'Europe/Copenhagen')).toBe(
    '2027-01-16',
  );
});

test('the date is the masjid’s when UTC is still in the previous day', () => {
  expect(getLocalDate('2027-01-16T23:30:00Z', 'Europe/Copenhagen')).toBe(
    '2027-01-17',
  );
});

test('dates keep ASCII digits when the UI is in Arabic', async () => {
  await i18next.changeLanguage('ar');

  expect(addDays('2027-03-27', 1)).toBe('2027-03-28');
});
