import { sessions } from '../../dev/fakes/seedData';
import { buildCachedCalendar, groupEntriesByDate } from './calendarEntries';
import type { Calendar } from './generated';

/** Returns the entry kinds of 9, 10 and 11 January 2027 in Copenhagen. */
function listKindsByDate(calendar: Partial<Calendar>): string[][] {
  const days = groupEntriesByDate(
    { sessions: [], homework: [], quizzes: [], events: [], ...calendar },
    { from: '2027-01-09', to: '2027-01-11' },
    'Europe/Copenhagen',
  );
  return [...days.values()].map(entries => entries.map(({ kind }) => kind));
}

function createEvent(startsAt: string, endsAt: string) {
  return { id: 'event', title: 'Camp', details: '', startsAt, endsAt };
}

function createHomework(dueAt: string) {
  return { id: 'homework', title: 'Surah al-Mulk', className: 'Hifz', dueAt };
}

test('an event is on each date of the range that it spans', () => {
  const events = [createEvent('2027-01-07T15:00:00Z', '2027-01-10T13:00:00Z')];

  expect(listKindsByDate({ events })).toEqual([['event'], ['event'], []]);
});

test('an event that ends at midnight is not on the next date', () => {
  const events = [createEvent('2027-01-09T20:00:00Z', '2027-01-09T23:00:00Z')];

  expect(listKindsByDate({ events })).toEqual([['event'], [], []]);
});

test('homework is on its due date in the masjid’s time zone', () => {
  const homework = [createHomework('2027-01-09T23:30:00Z')];

  expect(listKindsByDate({ homework })).toEqual([[], ['homework'], []]);
});

test('a quiz is on its closing date in the masjid’s time zone', () => {
  const closesAt = '2027-01-10T23:30:00Z';
  const quizzes = [
    { id: 'quiz', title: 'Tajwid', className: 'Hifz', closesAt },
  ];

  expect(listKindsByDate({ quizzes })).toEqual([[], [], ['quiz']]);
});

test('the entries of a date are ordered by time', () => {
  const [actual] = listKindsByDate({
    homework: [createHomework('2027-01-09T17:00:00Z')],
    events: [createEvent('2027-01-09T12:30:00Z', '2027-01-09T14:00:00Z')],
  });

  expect(actual).toEqual(['event', 'homework']);
});

test('a month beyond the cached sessions is unknown, not empty', () => {
  const month = { from: '2027-09-01', to: '2027-09-30' };

  expect(buildCachedCalendar(sessions, month)).toBeUndefined();
});
