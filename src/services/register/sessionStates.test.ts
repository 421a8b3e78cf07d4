import { TODAY } from '../../../dev/fakes/seedData';
import {
  findDueSession,
  type SessionState,
  type TrackedSession,
} from './sessionStates';

const NOON = Date.parse(`${TODAY}T12:00:00Z`);

function createSession(
  className: string,
  startsInMinutes: number,
  state: SessionState,
): TrackedSession {
  const getTimestamp = (minutes: number) =>
    new Date(NOON + minutes * 60_000).toISOString();
  return {
    classId: className,
    className,
    room: '',
    date: TODAY,
    startsAt: getTimestamp(startsInMinutes),
    endsAt: getTimestamp(startsInMinutes + 60),
    state,
  };
}

test('a class about to start is due before a missed one', () => {
  const sessions = [
    createSession('missed', -120, 'past'),
    createSession('starting', 10, 'current'),
  ];

  expect(findDueSession(sessions, NOON)?.className).toBe('starting');
});

test('a missed class is due before a later one', () => {
  const sessions = [
    createSession('missed', -120, 'past'),
    createSession('later', 120, 'upcoming'),
  ];

  expect(findDueSession(sessions, NOON)?.className).toBe('missed');
});

test.each(['taken', 'queued', 'cancelled'] as const)(
  'a %s session is not due',
  state => {
    expect(
      findDueSession([createSession('class', 0, state)], NOON),
    ).toBeUndefined();
  },
);
