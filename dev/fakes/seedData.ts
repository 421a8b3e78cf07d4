import { randomUUID } from 'node:crypto';

import type {
  Account,
  Membership,
  Role,
  SchoolClass,
  Session,
} from '../../src/services/generated';

/** Every Jest test starts on Saturday 9 January 2027, at 10:02 in Copenhagen. */
export const START_TIME = '2027-01-09T09:02:00.000Z';
export const TODAY = '2027-01-09';

export type FakeUser = Omit<Account, 'readAt'> & {
  memberships: [Membership, ...Membership[]];
};

const masjid = {
  masjidId: randomUUID(),
  masjidName: 'Masjid An-Nur',
  timezone: 'Europe/Copenhagen',
  isSuspended: false,
};

export function createMembership(role: Role, displayName: string): Membership {
  return { ...masjid, id: randomUUID(), role, displayName };
}

function createUser(role: Role, displayName: string): FakeUser {
  const id = randomUUID();
  return {
    id,
    displayName,
    email: `${id}@example.org`,
    uiLanguage: 'en',
    memberships: [createMembership(role, displayName)],
  };
}

export const users = {
  admin: createUser('admin', 'Harun Demir'),
  teacher: createUser('teacher', 'Amina Said'),
  otherTeacher: createUser('teacher', 'Mustafa Begić'),
  learner: createUser('learner', 'Yusuf Malik'),
};

export const quranClass: SchoolClass = {
  id: randomUUID(),
  name: 'Qur’an 2',
  room: 'Room 3',
  weekdays: [6],
  startTime: '10:00',
  durationMin: 60,
  learnerCount: 3,
  teacherNames: [users.teacher.displayName],
  isArchived: false,
};

export function createLearner(displayName: string) {
  return { learnerId: randomUUID(), displayName };
}

export const learners = [
  createLearner('Adam'),
  createLearner('Bilal'),
  createLearner('Maryam'),
] as const;

export const sessions: Session[] = ['2027-01-02', TODAY, '2027-01-16'].map(
  date => ({
    classId: quranClass.id,
    className: quranClass.name,
    room: quranClass.room,
    date,
    startsAt: `${date}T09:00:00Z`,
    endsAt: `${date}T10:00:00Z`,
  }),
);
