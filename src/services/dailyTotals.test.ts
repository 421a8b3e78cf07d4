import { sessions, TODAY } from '../../dev/fakes/seedData';
import { computeDailyTotals } from './dailyTotals';
import type { Session, StatusCounts } from './generated';

const todaysSession = sessions.find(({ date }) => date === TODAY)!;

function createTakenSession(counts: StatusCounts): Session {
  return {
    ...todaysSession,
    register: { takenAt: todaysSession.startsAt, takenBy: 'Amina', counts },
  };
}

test('a session that is cancelled, even with no reason, needs no register', () => {
  const cancelledSession = { ...todaysSession, cancellationReason: '' };

  expect(
    computeDailyTotals([...sessions, cancelledSession], TODAY).sessionCount,
  ).toBe(1);
});

test('late counts as attended, and excused as neither attended nor absent', () => {
  const takenSessions = [
    createTakenSession({ present: 5, late: 1, absent: 0, excused: 1 }),
    createTakenSession({ present: 2, late: 0, absent: 1, excused: 0 }),
  ];

  expect(computeDailyTotals(takenSessions, TODAY)).toMatchObject({
    attendanceRate: 0.8,
    counts: { absent: 1 },
  });
});

test('attendance is unknown before the first register', () => {
  expect(computeDailyTotals(sessions, TODAY).attendanceRate).toBeUndefined();
});
