import { randomUUID } from 'node:crypto';

import { createAbsenceReport } from '../../src/services/generated';
import type { Phone } from './Phone';
import { actAs, type School } from './server';

/** Opens the picker of the date or time field `label`, and enters `value`. */
export async function fillPickerField(
  phone: Phone,
  label: string,
  value: string,
): Promise<void> {
  await phone.tapButton(label);
  await phone.pickDateTime(value);
}

/** Records a notice for the first learner, Adam Nielsen, as the admin. */
export async function createApprovedNotice(
  school: School,
  date: string,
): Promise<void> {
  await createAbsenceReport({
    ...actAs(school.admin),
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
