import { getRegisterResource, getSessionsResource } from '../cache/resources';
import type { ResponseCache } from '../cache/ResponseCache';
import type { Register } from '../generated';
import type { Services } from '../startServices';
import { MarkConflicts } from './MarkConflicts';
import { RegisterDrafts } from './RegisterDrafts';
import type { RegisterKey } from './registerKey';
import { RegisterQueue } from './RegisterQueue';
import { RegisterSender } from './RegisterSender';
import { countStatuses } from './registerView';

/** The path of one user's marks: tap → drafts → queue → sender → cache and conflicts. */
export interface RegisterSync {
  drafts: RegisterDrafts;
  queue: RegisterQueue;
  sender: RegisterSender;
  conflicts: MarkConflicts;
}

export function createRegisterSync(
  { database, cache, clock, deviceId }: Services,
  userId: string,
): RegisterSync {
  const drafts = new RegisterDrafts(database, clock, userId);
  const queue = new RegisterQueue(database, drafts, userId);
  const conflicts = new MarkConflicts(database, userId);
  const sender = new RegisterSender(queue, deviceId, (sent, merged) => {
    // The cache is written first, so the screen never falls back to the marks before the save.
    cacheRegister(cache, sent, merged);
    queue.removeRegister(sent, () => conflicts.recordConflicts(sent, merged));
  });
  return { drafts, queue, sender, conflicts };
}

/** Also updates the session list, in case the connection drops before that is refetched. */
function cacheRegister(
  cache: ResponseCache,
  key: RegisterKey,
  register: Register,
): void {
  cache.write(getRegisterResource(key), register);

  const sessionsResource = getSessionsResource(key.membershipId);
  const sessions = cache.read(sessionsResource);
  if (sessions && register.registerTakenAt) {
    const summary = {
      takenAt: register.registerTakenAt,
      takenBy: register.takenBy ?? '',
      counts: countStatuses(register.entries.map(({ status }) => status)),
    };
    cache.write(sessionsResource, {
      readAt: register.readAt,
      items: sessions.items.map(session =>
        session.classId === key.classId && session.date === key.date
          ? { ...session, register: summary, cancellationReason: undefined }
          : session,
      ),
    });
  }
}
