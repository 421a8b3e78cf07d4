import { expect, type Locator } from '@playwright/test';
import { t } from 'i18next';

import {
  getRegister,
  type MarkStatus,
  saveMarks,
} from '../../src/services/generated';
import { countStatuses } from '../../src/services/register/registerView';
import type { Phone } from './Phone';
import { actAs, getToday, type Member, type School } from './server';

/** Signs in, and waits until the phone holds the offline data of `classCount` classes. */
export async function signInAndPrefetch(
  phone: Phone,
  member: Member,
  classCount = 1,
): Promise<void> {
  const snapshotUrls = new Set<string>();
  phone.context.on('requestfinished', request => {
    if (request.url().endsWith('/snapshot')) {
      snapshotUrls.add(request.url());
    }
  });
  await phone.signIn(member);
  await expect.poll(() => snapshotUrls.size).toBe(classCount);
}

export async function signInAndGoOffline(
  phone: Phone,
  member: Member,
): Promise<void> {
  await signInAndPrefetch(phone, member);
  await phone.setOnline(false);
}

export function getMarkButton(
  phone: Phone,
  name: string,
  status: MarkStatus,
): Locator {
  return phone.page.getByRole('radio', {
    name: t(`register.markLabels.${status}`, { name }),
    exact: true,
  });
}

/** Takes today's register from Home, with `absentNames` absent. */
export async function takeRegister(
  phone: Phone,
  absentNames: string[],
): Promise<void> {
  await phone.tapButton(t('register.take'));
  for (const name of absentNames) {
    await getMarkButton(phone, name, 'absent').click();
  }
  await phone.tapButton(t('register.save'));
}

/** Returns the server's totals for `date`, or undefined if its register is not taken. */
export async function fetchStatusCounts(school: School, date = getToday()) {
  const { data } = await getRegister({
    ...actAs(school.admin),
    path: { classId: school.classId, date },
  });
  return data.registerTakenAt === null
    ? undefined
    : countStatuses(data.entries.map(({ status }) => status));
}

/** Saves an explicit mark for the first learner, Adam Nielsen, from the office's phone. */
export async function saveMarkAsAdmin(
  school: School,
  status: MarkStatus,
  date = getToday(),
): Promise<void> {
  const mark = {
    learnerId: school.learner.membershipId,
    status,
    clientUpdatedAt: new Date().toISOString(),
  };
  await saveMarks({
    ...actAs(school.admin),
    path: { classId: school.classId, date },
    body: { deviceId: 'office', marks: [mark] },
  });
}
