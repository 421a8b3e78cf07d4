import { randomUUID } from 'node:crypto';

import {
  createHomework,
  getHomework,
  submitHomework,
} from '../../src/services/generated';
import { actAs, type Member, type School } from './server';

export const HOMEWORK_TITLE = 'Surah al-Mulk';

/** Sets homework that is due `dayOffset` days from now, and returns its id. */
export async function setHomework(
  school: School,
  dayOffset: number,
): Promise<string> {
  const dueAt = new Date(Date.now() + dayOffset * 86_400_000).toISOString();
  const { data } = await createHomework({
    ...actAs(school.teacher),
    path: { classId: school.classId },
    body: {
      id: randomUUID(),
      title: HOMEWORK_TITLE,
      instructions: 'Copy the verses neatly.',
      dueAt,
      allowPhoto: true,
    },
  });
  return data.id;
}

export async function submitText(
  learner: Member,
  homeworkId: string,
  text: string,
): Promise<void> {
  await submitHomework({
    ...actAs(learner),
    path: { homeworkId },
    body: { text, photoKeys: [] },
  });
}

export async function getOwnSubmission(learner: Member, homeworkId: string) {
  return (await getHomework({ ...actAs(learner), path: { homeworkId } })).data
    .submission!;
}
