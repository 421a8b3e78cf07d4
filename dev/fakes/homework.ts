import { randomUUID } from 'node:crypto';

import type {
  Homework,
  HomeworkEntryList,
  HomeworkList,
  Submission,
} from '../../src/services/generated';
import type { FakeServer } from './FakeServer';
import { learners, quranClass, START_TIME } from './seedData';

export const homework: Homework = {
  id: randomUUID(),
  classId: quranClass.id,
  className: quranClass.name,
  title: 'Surah al-Mulk',
  instructions: '',
  dueAt: '2027-01-09T17:00:00Z',
  allowPhoto: true,
};

export const submission: Submission = {
  id: randomUUID(),
  status: 'submitted',
  revision: 1,
  text: 'My answer',
  photoKeys: [],
  submittedAt: START_TIME,
  late: false,
  feedback: '',
};

/** Serves one homework. Staff see that the first learner has handed it in. */
export function addHomeworkHandlers(server: FakeServer): void {
  server.setHandler<HomeworkList>('GET /due-homework', () => ({
    items: [homework],
  }));
  server.setHandler('GET /homework/*', () => homework);
  server.setHandler('GET /submissions/*', () => submission);
  server.setHandler<HomeworkEntryList>('GET /homework/*/learners', () => ({
    items: [
      {
        ...learners[0],
        submissionId: submission.id,
        status: 'submitted',
        late: false,
        hasFeedback: false,
      },
    ],
  }));
}
