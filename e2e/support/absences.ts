import { randomUUID } from 'node:crypto';

import { createAbsenceReport } from '../../src/services/generated';
import type { Phone } from './Phone';
import { actAs, type Member, type School } from './server';

/** Opens the picker of the date or time field `label`, and enters `value`. */
export async function fillPickerField(
  phone: Phone,
  label: string,
  value: string,
): Promise<void> {
  await phone.tapButton(label);
  await phone.pickDateTime(value);
}

/** Files a notice for the first learner, Adam Nielsen. It is approved if `author` is the admin. */
export async function fileAbsenceNotice(
  school: School,
  author: Member,
  date: string,
): Promise<void> {
  await createAbsenceReport({
    ...actAs(author),
    body: {
      id: randomUUID(),
      learnerId: school.learner.membershipId,
      kind: 'notice',
      fromDate: date,
      toDate: date,
      reason: 'Family wedding',
    },
  });
}
