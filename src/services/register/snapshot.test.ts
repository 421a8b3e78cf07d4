import {
  createLearner,
  learners,
  START_TIME,
  TODAY,
} from '../../../dev/fakes/seedData';
import type {
  ClassSnapshot,
  SnapshotLearner,
  SnapshotRegister,
} from '../generated';
import { buildRegisterFromSnapshot, selectLatestRegister } from './snapshot';

const [adam] = learners;
const { learnerId } = adam;

function createSnapshot(
  overrides: Partial<ClassSnapshot> = {},
  roster: SnapshotLearner[] = [adam],
): ClassSnapshot {
  return {
    fromDate: '2026-12-10',
    learners: roster,
    enrolments: roster.map(learner => ({
      learnerId: learner.learnerId,
      startsOn: '2026-09-01',
    })),
    reports: [],
    registers: [],
    readAt: START_TIME,
    ...overrides,
  };
}

function createTakenRegister(
  marks: SnapshotRegister['marks'],
): SnapshotRegister {
  return { date: TODAY, registerTakenAt: START_TIME, takenBy: 'Amina', marks };
}

function listStatuses(snapshot: ClassSnapshot, date = TODAY) {
  return buildRegisterFromSnapshot(snapshot, date)?.entries.map(
    ({ status }) => status,
  );
}

test('rows keep the server’s order of names', () => {
  const names = ['Aamir', 'aisha', 'Çağrı', 'Zainab'];

  const register = buildRegisterFromSnapshot(
    createSnapshot({}, names.map(createLearner)),
    TODAY,
  );

  expect(register?.entries.map(({ displayName }) => displayName)).toEqual(
    names,
  );
});

test.each([
  ['2027-01-08', []],
  ['2027-01-09', ['present']],
  ['2027-01-16', ['present']],
  ['2027-01-17', []],
])(
  'an enrolment from 9 to 16 January gives %s the rows %j',
  (date, expected) => {
    const snapshot = createSnapshot({
      enrolments: [{ learnerId, startsOn: TODAY, endsOn: '2027-01-16' }],
    });

    expect(listStatuses(snapshot, date)).toEqual(expected);
  },
);

test.each([
  ['approved', 'excused'],
  ['pending', 'present'],
] as const)(
  'the default under a report that is %s is %s',
  (status, expected) => {
    const snapshot = createSnapshot({
      reports: [{ learnerId, fromDate: TODAY, toDate: TODAY, status }],
    });

    expect(listStatuses(snapshot)).toEqual([expected]);
  },
);

test('a learner with no mark in a taken register is not marked', () => {
  expect(
    listStatuses(createSnapshot({ registers: [createTakenRegister([])] })),
  ).toEqual([null]);
});

test('a learner with a mark stays on the roster after leaving', () => {
  const register = createTakenRegister([
    { learnerId, status: 'late', clientUpdatedAt: START_TIME },
  ]);

  expect(
    listStatuses(createSnapshot({ enrolments: [], registers: [register] })),
  ).toEqual(['late']);
});

test('a date before the snapshot is unknown, not untaken', () => {
  expect(listStatuses(createSnapshot(), '2026-12-09')).toBeUndefined();
});

test('a snapshot read before a save does not replace the saved register', () => {
  const register = {
    registerTakenAt: START_TIME,
    takenBy: 'Amina',
    entries: [],
    readAt: '2027-01-09T09:02:00.5Z',
  };

  expect(
    selectLatestRegister(
      register,
      createSnapshot({ readAt: '2027-01-09T09:02:00Z' }),
      TODAY,
    ),
  ).toBe(register);
});
