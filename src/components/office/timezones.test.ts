import { searchTimezones } from './timezones';

test.each([
  [' new y', 'America/New_York'],
  ['OSLO', 'Europe/Oslo'],
  ['copenhagen', 'Europe/Copenhagen'],
])('a search for "%s" finds %s', (search, expected) => {
  expect(searchTimezones(search)).toEqual([expected]);
});
