import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { learners } from '../../../dev/fakes/seedData';
import { startRegisterSync } from '../../../dev/fakes/startRegisterSync';
import type { RegisterEntry } from '../generated';

const [adam] = learners;
const presentEntry: RegisterEntry = {
  ...adam,
  status: 'present',
  clientUpdatedAt: null,
};

test('tapping back to the original status leaves no draft', async () => {
  const { drafts, getKey } = await startRegisterSync(
    await createFakePlatform(),
  );
  drafts.setStatus(getKey(), presentEntry, 'absent');

  drafts.setStatus(getKey(), presentEntry, 'present');

  expect(drafts.keys.get()).toEqual([]);
});

test('a tap is stamped 1 ms after a replaced mark from the future', async () => {
  const { drafts, getKey } = await startRegisterSync(
    await createFakePlatform(),
  );

  drafts.setStatus(
    getKey(),
    { ...presentEntry, clientUpdatedAt: '2027-01-09T12:00:00Z' },
    'late',
  );

  expect(drafts.getMarks(getKey()).get(adam.learnerId)?.clientUpdatedAt).toBe(
    '2027-01-09T12:00:00.001Z',
  );
});

test('a save that SQLite fails halfway keeps the draft and queues nothing', async () => {
  const platform = await createFakePlatform();
  const { tapStatus, saveDraft } = await startRegisterSync(platform);
  tapStatus(adam, 'absent');
  platform.database.runScript(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON pending_marks BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );

  expect(saveDraft).toThrow('disk is full');

  const { drafts, queue } = await startRegisterSync(platform);
  expect(drafts.keys.get()).toHaveLength(1);
  expect(queue.registers.get()).toEqual([]);
});
