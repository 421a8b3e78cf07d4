import { learners, START_TIME } from '../../../dev/fakes/seedData';
import type { MarkStatus, Register, SnapshotLearner } from '../generated';
import type { LocalMark } from './registerKey';
import {
  buildRegisterView,
  keepRowPositions,
  listDefaultMarks,
} from './registerView';

const [adam, bilal, maryam] = learners;

function createMark(
  learner: SnapshotLearner,
  status: MarkStatus,
  clientUpdatedAt: string | null = null,
): LocalMark {
  return { ...learner, status, clientUpdatedAt };
}

const untakenRegister: Register = {
  registerTakenAt: null,
  takenBy: null,
  entries: [createMark(adam, 'present'), createMark(bilal, 'excused')],
  readAt: START_TIME,
};
const takenRegister: Register = {
  ...untakenRegister,
  registerTakenAt: START_TIME,
  entries: [createMark(adam, 'absent', START_TIME)],
};

test('a queued explicit mark shows over the server’s mark', () => {
  const view = buildRegisterView(takenRegister, [
    createMark(adam, 'late', START_TIME),
  ]);

  expect(view.entries[0]?.status).toBe('late');
});

test('a queued default mark does not hide the server’s mark', () => {
  const view = buildRegisterView(takenRegister, [createMark(adam, 'present')]);

  expect(view.entries[0]?.status).toBe('absent');
});

test('a learner enrolled after the register was queued is not marked', () => {
  const view = buildRegisterView(untakenRegister, [
    createMark(bilal, 'excused'),
  ]);

  expect(view.entries[0]?.status).toBeNull();
});

test('a first save has a default mark for each row', () => {
  expect(
    listDefaultMarks(buildRegisterView(untakenRegister, undefined)),
  ).toEqual(untakenRegister.entries);
});

test('a correction has no default marks', () => {
  expect(listDefaultMarks(buildRegisterView(takenRegister, undefined))).toEqual(
    [],
  );
});

test('a refresh appends a new learner and keeps the row of a removed one', () => {
  const shownEntries = [
    createMark(bilal, 'present'),
    createMark(maryam, 'present'),
  ];

  const entries = keepRowPositions(shownEntries, [
    createMark(adam, 'present'),
    createMark(maryam, 'late'),
  ]);

  expect(
    entries.map(({ displayName, status }) => [displayName, status]),
  ).toEqual([
    ['Bilal', null],
    ['Maryam', 'late'],
    ['Adam', 'present'],
  ]);
});
