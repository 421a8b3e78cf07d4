import type { MarkStatus, SnapshotLearner } from '../../src/services/generated';
import { createRegisterSync } from '../../src/services/register/registerSync';
import { startServices } from '../../src/services/startServices';
import type { FakePlatform } from './fakePlatform';
import { type FakeUser, quranClass, TODAY, users } from './seedData';

/** Starts the register's services for `user` with no UI. Call it again to simulate a restart. */
export async function startRegisterSync(
  platform: FakePlatform,
  user: FakeUser = users.teacher,
) {
  const sync = createRegisterSync(await startServices(platform), user.id);
  const getKey = (date = TODAY) => ({
    membershipId: user.memberships[0].id,
    classId: quranClass.id,
    date,
  });

  /** Taps a status on a row that shows its queued mark, or none. */
  function tapStatus(
    learner: SnapshotLearner,
    status: MarkStatus,
    date = TODAY,
  ) {
    const queuedMark = sync.queue
      .findRegister(getKey(date))
      ?.marks.find(mark => mark.learnerId === learner.learnerId);
    sync.drafts.setStatus(
      getKey(date),
      { ...learner, status: null, clientUpdatedAt: null, ...queuedMark },
      status,
    );
  }

  function saveDraft(date = TODAY) {
    sync.queue.enqueueDraft(getKey(date), quranClass.name, []);
  }

  function queueMark(
    learner: SnapshotLearner,
    status: MarkStatus,
    date = TODAY,
  ) {
    tapStatus(learner, status, date);
    saveDraft(date);
  }

  return { ...sync, getKey, tapStatus, saveDraft, queueMark };
}
