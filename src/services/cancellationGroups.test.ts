import { sessions } from '../../dev/fakes/seedData';
import { groupCancellations } from './cancellationGroups';
import type { Session } from './generated';

/** Each entry is one day's class. An asterisk marks it as cancelled. */
function listGroupedClasses(entries: string[]): string[] {
  const week = entries.map(([classId, marker], index): Session => ({
    ...sessions[0]!,
    classId: classId!,
    date: `2027-01-1${index}`,
    cancellationReason: marker && 'Snow',
  }));
  return groupCancellations(week).map(group =>
    group.map(({ classId }) => classId).join(''),
  );
}

test('consecutive cancellations of several classes form one group', () => {
  expect(listGroupedClasses(['A*', 'B*', 'A*', 'B'])).toEqual(['ABA']);
});

test('a class that runs between cancellations splits them by class', () => {
  expect(listGroupedClasses(['A*', 'C', 'B*', 'A*'])).toEqual(['AA', 'B']);
});

test('a class that runs between its own cancellations splits them by date', () => {
  expect(listGroupedClasses(['A*', 'A', 'A*'])).toEqual(['A', 'A']);
});
