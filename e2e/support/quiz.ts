import { randomUUID } from 'node:crypto';

import { t } from 'i18next';

import {
  getQuiz,
  type Quiz,
  type QuizInput,
  type QuizQuestionInput,
  saveQuiz,
  submitQuizAttempt,
} from '../../src/services/generated';
import type { Phone } from './Phone';
import { actAs, type Member, type School } from './server';

export const QUIZ_TITLE = 'Tajwid basics';
const MINUTE_MS = 60_000;

export const choiceQuestion: QuizQuestionInput = {
  type: 'single',
  prompt: 'How many letters of qalqalah are there?',
  options: ['Three', 'Five', 'Seven'],
  correctOptions: [1],
  points: 2,
};

export const freeTextQuestion: QuizQuestionInput = {
  type: 'free',
  prompt: 'What does tajwid mean?',
  options: [],
  correctOptions: [],
  points: 4,
};

/** Returns a schedule whose boundaries are the given minutes from now. */
export function buildSchedule(openingOffset: number, closingOffset: number) {
  const getInstant = (offset: number) =>
    new Date(Date.now() + offset * MINUTE_MS).toISOString();
  return {
    opensAt: getInstant(openingOffset),
    closesAt: getInstant(closingOffset),
  };
}

/** Creates a quiz, by default of two questions and open for an hour. */
export async function createQuiz(
  school: School,
  overrides: Partial<QuizInput> = {},
): Promise<Quiz> {
  const quizId = randomUUID();
  await saveQuiz({
    ...actAs(school.teacher),
    path: { classId: school.classId, quizId },
    body: {
      title: QUIZ_TITLE,
      instructions: '',
      questions: [choiceQuestion, freeTextQuestion],
      schedule: buildSchedule(-5, 60),
      ...overrides,
    },
  });
  return fetchQuiz(school.teacher, quizId);
}

export async function fetchQuiz(member: Member, quizId: string): Promise<Quiz> {
  return (await getQuiz({ ...actAs(member), path: { quizId } })).data;
}

/** Submits the correct options of `quiz`, and a sentence for each free-text question. */
export async function submitAttempt(
  learner: Member,
  quiz: Quiz,
): Promise<void> {
  const answers = quiz.questions.map(({ id, type, correctOptions = [] }) => ({
    questionId: id,
    selectedOptions: correctOptions,
    text: type === 'free' ? 'Reciting well.' : '',
  }));
  await submitQuizAttempt({
    ...actAs(learner),
    path: { quizId: quiz.summary.id },
    body: { id: randomUUID(), answers },
  });
}

export async function tapOption(phone: Phone, name: string): Promise<void> {
  await phone.page
    .getByRole('radio', { name, exact: true })
    .or(phone.page.getByRole('checkbox', { name, exact: true }))
    .click();
}

/** Opens the default quiz from the current screen, and answers both of its questions. */
export async function answerQuiz(phone: Phone): Promise<void> {
  await phone.tapButton(QUIZ_TITLE);
  await phone.tapButton(t('quiz.take.start'));
  await tapOption(phone, 'Five');
  await phone.tapButton(t('common.next'));
  await phone.getField(t('quiz.take.yourAnswer')).fill('Reciting well.');
}

export async function confirmSubmit(phone: Phone): Promise<void> {
  await phone.tapButton(t('quiz.take.submit'));
  await phone.tapDialogButton(t('quiz.take.submit'));
}

export async function tapMenuAction(
  phone: Phone,
  label: string,
): Promise<void> {
  await phone.tapButton(t('common.moreActions'));
  await phone.tapDialogButton(label);
}
