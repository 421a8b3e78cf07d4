import '../i18n';

import {
  computeAttendanceRate,
  listWeeklyRates,
  splitReportPeriod,
} from './attendance';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';

test('late counts as attended, and excused does not', () => {
  expect(
    computeAttendanceRate({ present: 5, late: 1, absent: 1, excused: 1 }),
  ).toBe(0.75);
});

test('a week’s rate weighs every mark equally, and a week with no marks has none', () => {
  const days = [
    { date: FRIDAY, counts: { present: 0, late: 0, absent: 1, excused: 0 } },
    { date: SATURDAY, counts: { present: 9, late: 0, absent: 0, excused: 0 } },
  ];

  const rates = listWeeklyRates(days, SATURDAY, 'en').map(({ rate }) => rate);

  expect(rates).toEqual([undefined, undefined, undefined, undefined, 0.9]);
});

test.each([
  ['en', 'Monday', '2027-01-04'],
  ['ar', 'Saturday', SATURDAY],
])('in %s the week starts on %s', (language, _, expected) => {
  expect(listWeeklyRates([], SUNDAY, language).at(-1)?.weekStart).toBe(
    expected,
  );
});

test('on Saturday, Friday to Sunday is an explanation and a notice', () => {
  expect(
    splitReportPeriod({ fromDate: FRIDAY, toDate: SUNDAY }, SATURDAY, 'notice'),
  ).toEqual([
    { kind: 'explanation', fromDate: FRIDAY, toDate: FRIDAY },
    { kind: 'notice', fromDate: SATURDAY, toDate: SUNDAY },
  ]);
});

test.each([
  [FRIDAY, SATURDAY, 'notice', 'explanation'],
  [SATURDAY, SUNDAY, 'explanation', 'notice'],
  [SATURDAY, SATURDAY, 'explanation', 'explanation'],
] as const)(
  'on Saturday, %s to %s with kindForToday %s is one %s',
  (fromDate, toDate, kindForToday, kind) => {
    expect(
      splitReportPeriod({ fromDate, toDate }, SATURDAY, kindForToday),
    ).toEqual([{ kind, fromDate, toDate }]);
  },
);
