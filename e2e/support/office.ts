import { t } from 'i18next';

import type english from '../../src/i18n/locales/en.json';
import {
  deleteClass,
  eraseMember,
  removeMember,
} from '../../src/services/generated';
import type { Phone } from './Phone';
import { actAs, createSchool, type Member } from './server';

/** Returns the admin of a masjid with no class, teacher or learner. */
export async function createEmptyMasjid(): Promise<Member> {
  const { admin, teacher, classId, learnerIds } = await createSchool(2);
  for (const memberId of learnerIds) {
    await eraseMember({ ...actAs(admin), path: { memberId } });
  }
  await removeMember({
    ...actAs(admin),
    path: { memberId: teacher.membershipId },
  });
  await deleteClass({ ...actAs(admin), path: { classId } });
  return admin;
}

export async function openFromOffice(
  phone: Phone,
  screen: keyof typeof english.office.links,
): Promise<void> {
  await phone.openFromMenu(t('office.title'));
  await phone.tapButton(t(`office.links.${screen}.title`));
}

/** Starts from the checklist on a new masjid's Home. */
export async function createDailyClass(
  phone: Phone,
  name: string,
): Promise<void> {
  await phone.tapButton('Create a class');
  await phone.getField('Class name').fill(name);
  for (const weekday of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']) {
    await phone.tapChoice(weekday);
  }
  await phone.tapButton('Save');
}
