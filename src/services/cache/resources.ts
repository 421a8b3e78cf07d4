import { getMembershipHeaders } from '../apiClient';
import {
  type Account,
  type ClassList,
  type ClassSnapshot,
  getAccount,
  getClassSnapshot,
  getRegister,
  listClasses,
  listSessions,
  type Register,
  type SessionList,
} from '../generated';
import {
  vAccount,
  vClassList,
  vClassSnapshot,
  vRegister,
  vSessionList,
} from '../generated/valibot.gen';
import type { RegisterKey } from '../register/registerKey';
import { ACCOUNT_SCOPE, type CachedResource } from './ResponseCache';

export const accountResource: CachedResource<Account> = {
  scope: ACCOUNT_SCOPE,
  key: 'account',
  tags: ['account'],
  schema: vAccount,
  fetchResponse: () => getAccount(),
};

export function getClassesResource(
  membershipId: string,
): CachedResource<ClassList> {
  const headers = getMembershipHeaders(membershipId);
  return {
    scope: membershipId,
    key: 'classes',
    tags: ['class'],
    schema: vClassList,
    fetchResponse: () => listClasses({ headers }),
  };
}

export function getSessionsResource(
  membershipId: string,
): CachedResource<SessionList> {
  const headers = getMembershipHeaders(membershipId);
  return {
    scope: membershipId,
    key: 'sessions',
    tags: ['class', 'register'],
    schema: vSessionList,
    fetchResponse: () => listSessions({ headers }),
  };
}

export function getSnapshotResource(
  membershipId: string,
  classId: string,
): CachedResource<ClassSnapshot> {
  const headers = getMembershipHeaders(membershipId);
  return {
    scope: membershipId,
    key: `snapshot/${classId}`,
    tags: ['register'],
    schema: vClassSnapshot,
    fetchResponse: () => getClassSnapshot({ headers, path: { classId } }),
  };
}

export function getRegisterResource({
  membershipId,
  classId,
  date,
}: RegisterKey): CachedResource<Register> {
  const headers = getMembershipHeaders(membershipId);
  return {
    scope: membershipId,
    key: `register/${classId}/${date}`,
    tags: ['register'],
    schema: vRegister,
    fetchResponse: () => getRegister({ headers, path: { classId, date } }),
  };
}
