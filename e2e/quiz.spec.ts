import { closeQuiz, listClassQuizzes } from '../src/services/generated';
import { addDays } from '../src/utils/dates';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import {
  answerQuiz,
  confirmSubmit,
  createQuiz,
  fetchQuiz,
  openQuizzesTab,
  QUIZ_TITLE,
  submitAttempt,
  tapMenuAction,
  tapOption,
} from './support/quiz';
import { actAs, getToday } from './support/server';

test('acceptance 5: release is disabled until the free text is marked, and the learner then sees the total', async ({
  phone,
  school,
}) => {
  await submitAttempt(school.learner, await createQuiz(school));
  await phone.signIn(school.teacher);
  await phone.tapButton(QUIZ_TITLE);
  await expect(phone.getButton('Release results')).toBeDisabled();
  await expect(phone.getText('Mark 1 answer first.')).toBeVisible();

  await phone.tapButton('Mark answers');
  await phone.getField('Score, 0 to 4').fill('٣');
  await phone.tapButton('Save score');
  await phone.tapButton('Done');
  await phone.tapButton('Release results');
  await expect(phone.getText(/^11 learners haven’t taken it/)).toBeVisible();
  await phone.tapDialogButton('Close and release');
  await expect(phone.getText('Results released')).toBeVisible();

  await phone.tapButton('Back');
  await phone.signOut();
  await phone.signIn(school.learner);
  await phone.tapButton(QUIZ_TITLE);
  await expect(
    phone.getText('2 for choices, 3 for written answers'),
  ).toBeVisible();
  await expect(phone.getText('5 of 6')).toBeVisible();
});

test('a teacher writes, rearranges and schedules a quiz', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.teacher);
  await openQuizzesTab(phone);
  await phone.tapButton('New quiz');
  await phone.getField('Title').fill('Letters');
  await phone.tapButton('Next');
  await phone.getField('Question').fill('First');
  await phone.getField('Option 1').fill('A');
  await phone.getField('Option 2').fill('B');
  await phone.tapButton('Add option');
  await phone.getField('Option 3').fill('C');
  await tapOption(phone, 'Option 3 is correct');
  await phone.tapButton('Duplicate');
  await phone.getField('Question').fill('Copy');
  await phone.tapButton('Remove option 1');
  await phone.tapTab('Multiple');
  await tapOption(phone, 'Option 1 is correct');
  await phone.tapButton('Move up');
  await phone.tapButton('Add question');
  await phone.tapButton('Add question');
  await phone.tapTab('Free text');
  await phone.getField('Question').fill('Last');
  await phone.getField('Points').fill('۴');

  await phone.tapButton('Next');
  await expect(phone.getText('Question 3')).toBeVisible();
  await expect(phone.getField('Question')).toBeFocused();
  await expect(phone.getText('Choose the correct answer.')).toBeVisible();
  await tapOption(phone, 'Option 1 is correct');
  await expect(phone.getText('Choose the correct answer.')).toBeHidden();
  await phone.tapButton('Delete');
  await phone.tapDialogButton('Delete');
  await phone.tapButton('Next');
  await phone.tapButton('Opening day');
  await phone.pickDateTime(addDays(getToday(), 10));
  await phone.tapButton('Schedule quiz');
  await expect(phone.getText('It must close after it opens.')).toBeVisible();
  await phone.tapButton('Closing day');
  await phone.pickDateTime(addDays(getToday(), 12));
  await phone.tapButton('Schedule quiz');

  await expect(phone.getButton('Edit quiz')).toBeVisible();
  const { data } = await listClassQuizzes({
    ...actAs(school.teacher),
    path: { classId: school.classId },
  });
  expect(await fetchQuiz(school.teacher, data.items[0]!.id)).toMatchObject({
    summary: { title: 'Letters', status: 'scheduled' },
    questions: [
      {
        type: 'multi',
        prompt: 'Copy',
        options: ['B', 'C'],
        correctOptions: [0, 1],
      },
      {
        type: 'single',
        prompt: 'First',
        options: ['A', 'B', 'C'],
        correctOptions: [2],
      },
      { type: 'free', prompt: 'Last', options: [], points: 4 },
    ],
  });
});

test('a teacher corrects the key of a closed quiz that has an attempt', async ({
  phone,
  school,
}) => {
  const quiz = await createQuiz(school);
  await submitAttempt(school.learner, quiz);
  await phone.signIn(school.teacher);
  await phone.tapButton(QUIZ_TITLE);
  await tapMenuAction(phone, 'Close now');
  await expect(phone.getText('Close the quiz now?')).toBeVisible();
  await phone.tapDialogButton('Close now');
  await expect(phone.getText(/^Closed: /)).toBeVisible();

  await tapMenuAction(phone, 'Correct the answer key');
  await tapOption(phone, 'Seven');
  await phone.tapButton('Save');

  await phone.tapTab('Questions');
  await expect(phone.getText('0% answered correctly')).toBeVisible();
});

test('a learner’s answers survive a failed send and a restart', async ({
  phone,
  school,
}) => {
  await createQuiz(school);
  await phone.signIn(school.learner);
  await answerQuiz(phone);
  await phone.tapButton('Review');
  await phone.setServerReachable(false);
  await confirmSubmit(phone);
  await expect(phone.getText('That didn’t send')).toBeVisible();

  await phone.setServerReachable(true);
  await phone.restartApp();
  await phone.tapButton(QUIZ_TITLE);
  await expect(phone.getText('2 of 2 answered')).toBeVisible();
  await confirmSubmit(phone);

  await expect(phone.getText('Your answers were received')).toBeVisible();
  await expect(phone.getText('Reciting well.')).toBeVisible();
});

test('a learner whose submit arrived but lost its response is told that it was received', async ({
  phone,
  school,
}) => {
  await createQuiz(school);
  await phone.signIn(school.learner);
  await answerQuiz(phone);
  await phone.tapButton('Review');
  await phone.context.route(`${API_URL}/quizzes/*/attempts`, async route => {
    await route.fetch();
    await route.abort();
  });

  await confirmSubmit(phone);

  await expect(phone.getText('Your answers were received')).toBeVisible();
});

test('a learner who reconnects after the quiz has closed is told that nothing was received', async ({
  phone,
  school,
}) => {
  const quiz = await createQuiz(school);
  await phone.signIn(school.learner);
  await answerQuiz(phone);
  await phone.setOnline(false);
  await closeQuiz({
    ...actAs(school.teacher),
    path: { quizId: quiz.summary.id },
  });

  await phone.setOnline(true);

  await expect(phone.getText('Your answers were not received')).toBeVisible();
  await expect(phone.getText('Reciting well.')).toBeVisible();
});
