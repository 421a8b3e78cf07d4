import { t } from 'i18next';

import { closeQuiz } from '../../src/services/generated';
import { addDays } from '../../src/utils/dates';
import { expect, test } from '../support/fixtures';
import {
  answerQuiz,
  buildSchedule,
  confirmSubmit,
  createQuiz,
  freeTextQuestion,
  QUIZ_TITLE,
  submitAttempt,
  tapMenuAction,
  tapOption,
} from '../support/quiz';
import { actAs, getToday } from '../support/server';

test('writing a quiz', async ({ phone, school, capture }) => {
  await phone.signIn(school.teacher);
  await phone.openClassTab('Qur’an 2', t('quiz.title'));
  await capture('quiz-tab-empty');
  await phone.tapButton(t('quiz.editor.newTitle'));
  await phone.getField(t('quiz.editor.title')).fill(QUIZ_TITLE);
  await capture('quiz-editor-details');
  await phone.tapButton(t('common.next'));
  await phone.tapButton(t('common.next'));
  await capture('quiz-editor-invalid');
  await phone.tapTab(t('quiz.types.free'));
  await phone.getField(t('quiz.editor.prompt')).fill('What does tajwid mean?');
  await phone.tapButton(t('quiz.editor.addQuestion'));
  await phone
    .getField(t('quiz.editor.prompt'))
    .fill('How many letters of qalqalah are there?');
  await phone.tapButton(t('quiz.editor.addOption'));
  for (const [index, text] of ['Three', 'Five', 'Seven'].entries()) {
    await phone
      .getField(t('quiz.editor.option', { number: index + 1 }))
      .fill(text);
  }
  await tapOption(phone, t('quiz.editor.optionIsCorrect', { number: 2 }));
  await capture('quiz-editor-questions');
  await phone.tapButton(t('common.next'));
  await phone.tapButton(t('quiz.editor.opening.date'));
  await phone.pickDateTime(addDays(getToday(), 10));
  await phone.tapButton(t('quiz.editor.schedule'));
  await capture('quiz-editor-schedule-invalid');
  await phone.setOnline(false);
  await capture('quiz-editor-offline');
  await phone.setOnline(true);
  await phone.tapButton(t('quiz.editor.saveDraft'));
  await capture('quiz-editor-draft-without-dates');
  await phone.tapDialogButton(t('quiz.editor.saveDraft'));
  await expect(phone.getText(t('quiz.draftHidden'))).toBeVisible();
  await capture('quiz-draft');
});

test('marking and releasing a quiz', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.teacher);
  await phone.openClassTab('Qur’an 2', t('quiz.title'));
  await capture('quiz-tab-teacher');
  await phone.tapButton(QUIZ_TITLE);
  await phone.tapButton(t('quiz.release.action'));
  await capture('quiz-release-open');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('common.moreActions'));
  await capture('quiz-menu');
  await phone.tapDialogButton(t('quiz.menu.correctKey'));
  await capture('quiz-editor-key');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton('Noon sakinah and tanwin');
  await phone.getText(t('quiz.results.distribution')).scrollIntoViewIfNeeded();
  await capture('quiz-overview');
  await phone.tapTab(t('quiz.tabs.questions'));
  await capture('quiz-question-results');
  await phone.tapTab(t('quiz.tabs.learners'));
  await capture('quiz-learner-results');
  await phone.tapButton('Bilal Ahmed');
  await capture('quiz-attempt');
  await phone.tapButton(t('common.back'));
  await phone.tapTab(t('quiz.tabs.overview'));
  await phone.tapButton(t('quiz.marking.title'));
  await phone.tapButton('3');
  await capture('quiz-marking');
  for (const number of [8, 9, 10]) {
    await phone.tapButton('3');
    await phone.tapButton(t('quiz.marking.save'));
    await expect(
      phone.getText(t('quiz.marking.progress', { number, total: 10 })),
    ).toBeVisible();
  }
  await capture('quiz-marking-done');
  await phone.tapButton(t('common.done'));
  await tapMenuAction(phone, t('common.delete'));
  await capture('quiz-delete');
});

test('marking several questions', async ({ phone, school, capture }) => {
  const questions = [
    freeTextQuestion,
    { ...freeTextQuestion, prompt: 'ما معنى الإظهار؟', points: 100 },
  ];
  await submitAttempt(school.learner, await createQuiz(school, { questions }));
  await phone.signIn(school.teacher);
  await phone.tapButton(QUIZ_TITLE);
  await capture('quiz-overview-empty');
  await phone.tapButton(t('quiz.marking.title'));
  await phone.tapButton('3');
  await phone.tapButton(t('quiz.marking.save'));
  await phone.tapButton(t('quiz.marking.nextQuestion'));
  await phone.getField(t('quiz.marking.score', { total: 100 })).fill('101');
  await phone.tapButton(t('quiz.marking.save'));
  await expect(
    phone.getText(t('common.errors.too_large', { limit: 100 })),
  ).toBeVisible();
  await capture('quiz-marking-invalid');
});

test('taking a quiz', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.learner);
  await phone.getButton('Surah al-Fatihah').scrollIntoViewIfNeeded();
  await capture('quiz-home-learner');
  await phone.openClassTab('Qur’an 2', t('quiz.title'));
  await capture('quiz-tab-learner');
  await phone.tapButton('Surah al-Fatihah');
  await capture('quiz-result');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(QUIZ_TITLE);
  await capture('quiz-introduction');
  await phone.tapButton(t('quiz.take.start'));
  await tapOption(phone, 'Five');
  await phone.tapButton(t('common.next'));
  await tapOption(phone, 'Qaf');
  await tapOption(phone, 'Ba');
  await capture('quiz-question');
  await phone.tapButton(t('quiz.allQuestions'));
  await capture('quiz-grid');
  await phone.tapButton(t('quiz.questionNumber', { number: 4 }));
  await phone
    .getField(t('quiz.take.yourAnswer'))
    .fill('Reciting every letter well.');
  await capture('quiz-free-text');
  await phone.tapButton(t('quiz.take.review'));
  await capture('quiz-review');
  await phone.setServerReachable(false);
  await confirmSubmit(phone);
  await capture('quiz-send-failed');
  await phone.setServerReachable(true);
  await confirmSubmit(phone);
  await expect(phone.getText(t('quiz.take.receivedTitle'))).toBeVisible();
  await capture('quiz-received');
});

test('a quiz that closes while the learner is offline', async ({
  phone,
  school,
  capture,
}) => {
  const quiz = await createQuiz(school, { schedule: buildSchedule(-5, 8) });
  await phone.signIn(school.learner);
  await answerQuiz(phone);
  await phone.setOnline(false);
  await capture('quiz-closing-soon');
  await phone.tapButton(t('quiz.take.review'));
  await capture('quiz-review-offline');
  await closeQuiz({
    ...actAs(school.teacher),
    path: { quizId: quiz.summary.id },
  });
  await phone.setOnline(true);
  await expect(phone.getText(t('quiz.closed.notReceived.title'))).toBeVisible();
  await capture('quiz-not-received');
});

test('a quiz that cannot be taken', async ({ phone, school, capture }) => {
  async function captureQuiz(title: string, name: string) {
    await phone.tapButton(title);
    await capture(name);
    await phone.tapButton(t('common.back'));
  }

  await createQuiz(school, {
    title: 'The hijrah',
    schedule: buildSchedule(1440, 2880),
  });
  const quiz = await createQuiz(school);
  await closeQuiz({
    ...actAs(school.teacher),
    path: { quizId: quiz.summary.id },
  });
  await phone.signIn(school.learner);
  await phone.openClassTab('Qur’an 2', t('quiz.title'));
  await phone.stallRequests('/quizzes/*');
  await captureQuiz(QUIZ_TITLE, 'quiz-loading');
  await phone.refuseRequests('/quizzes/*', 500, 'internal');
  await captureQuiz(QUIZ_TITLE, 'quiz-error');
  await phone.refuseRequests('/quizzes/*', 404, 'not_found');
  await captureQuiz(QUIZ_TITLE, 'quiz-unavailable');
  await phone.context.unrouteAll({ behavior: 'ignoreErrors' });
  await captureQuiz(QUIZ_TITLE, 'quiz-missed');
  await captureQuiz('The hijrah', 'quiz-scheduled');
});
