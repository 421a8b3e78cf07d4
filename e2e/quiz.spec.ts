import { closeQuiz } from '../src/services/generated';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import {
  answerQuiz,
  confirmSubmit,
  createQuiz,
  QUIZ_TITLE,
  submitAttempt,
  tapMenuAction,
  tapOption,
} from './support/quiz';
import { actAs } from './support/server';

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
