import axios from 'axios';

import { getLocalDate } from '../../src/utils/dates';
import { API_URL } from './addresses';

/** The JSON of `factory.Member` in the server. */
export interface Member {
  membershipId: string;
  userId: string;
  displayName: string;
  email: string;
  password: string;
  token: string;
}

/** The JSON of `factory.School`: the daily class "Qur’an 2", with no records. */
export interface School {
  classId: string;
  admin: Member;
  teacher: Member;
  learner: Member;
  classmate: Member;
  learnerIds: string[];
}

/** The JSON of `seed.Logins`. */
export type Demo = Record<
  'admin' | 'teacher' | 'learner' | 'secondTeacher' | 'parent',
  Member
>;

export const TIMEZONE = 'Europe/Copenhagen';

export const devServer = axios.create({
  baseURL: `${API_URL}/dev`,
  proxy: false,
});

export async function createSchool(learnerCount: number): Promise<School> {
  return (await devServer.post<School>(`/schools?learnerCount=${learnerCount}`))
    .data;
}

/** Creates a school with `rowCount` learners in its class, and as many records of each kind. */
export async function createBenchmarkSchool(rowCount: number): Promise<School> {
  const path = `/benchmark-schools?rowCount=${rowCount}`;
  return (await devServer.post<School>(path)).data;
}

/** Creates a private copy of the dev seed. */
export async function createDemo(): Promise<Demo> {
  return (await devServer.post<Demo>('/demos')).data;
}

/** Returns the options that make a call of the generated client act as `member`. */
export function actAs(member: Pick<Member, 'token' | 'membershipId'>) {
  return {
    baseURL: API_URL,
    proxy: false as const,
    headers: {
      Authorization: `Bearer ${member.token}`,
      'X-Membership-Id': member.membershipId,
    },
  };
}

/** Returns today's date in the fixtures' masjid. */
export function getToday(): string {
  return getLocalDate(Date.now(), TIMEZONE);
}
