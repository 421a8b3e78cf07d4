import type { SqlValue } from '../../platform/storage';
import type { Mark } from '../generated';

/** Identifies a register on the phone, with the membership that takes it. */
export interface RegisterKey {
  membershipId: string;
  classId: string;
  date: string;
}

/** A mark that the server has not confirmed. It keeps the name, because the roster can change. */
export interface LocalMark extends Mark {
  displayName: string;
}

export function getRegisterId(key: RegisterKey): string {
  return `${key.membershipId}/${key.classId}/${key.date}`;
}

export function isSameRegister(first: RegisterKey, second: RegisterKey) {
  return getRegisterId(first) === getRegisterId(second);
}

/** Returns the values of the columns user_id, membership_id, class_id and date. */
export function listKeyValues(userId: string, key: RegisterKey): SqlValue[] {
  return [userId, key.membershipId, key.classId, key.date];
}

export const KEY_CONDITION =
  'user_id = ? AND membership_id = ? AND class_id = ? AND date = ?';
export const KEY_COLUMNS =
  'membership_id AS membershipId, class_id AS classId, date';
export const MARK_COLUMNS =
  'learner_id AS learnerId, display_name AS displayName, status, client_updated_at AS clientUpdatedAt';
