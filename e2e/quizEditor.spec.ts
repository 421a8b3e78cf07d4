import { listClassQuizzes } from '../src/services/generated';
import { addDays } from '../src/utils/dates';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { fetchQuiz, tapOption } from './support/quiz';
import type { School } from './support/server';
import { actAs, getToday } from './support/server';

test.beforeEach(async ({ phone, school }) => {
  await phone.signIn(school.teacher);
  await phone.openClassTab('Qur’an 2', 'Quizzes');
  await phone.tapButton('New quiz');
  await phone.getField('Title').fill('Letters');
  await phone.tapButton('Next');
  await phone.getField('Question').fill('First');
  await phone.getField('Option 1').fill('A');
  await phone.getField('Option 2').fill('B');
  await phone.tapButton('Add option');
  await phone.getField('Option 3').fill('C');
  await tapOption(phone, 'Option 3 is correct');
});

async function scheduleQuiz(
  phone: Phone,
  { teacher, classId }: School,
  buttonLabel = 'Open quiz now',
) {
  await phone.tapButton(buttonLabel);
  await expect(phone.getButton('More actions')).toBeVisible();
  const { data } = await listClassQuizzes({
    ...actAs(teacher),
    path: { classId },
  });
  return fetchQuiz(teacher, data.items[0]!.id);
}

test('duplicated, edited and moved questions are saved in order', async ({
  phone,
  school,
}) => {
  await phone.tapButton('Duplicate');
  await phone.getField('Question').fill('Copy');
  await phone.tapButton('Remove option 1');
  await phone.tapTab('Multiple choice');
  await tapOption(phone, 'Option 1 is correct');
  await phone.tapButton('Move up');
  await phone.tapButton('Add question');
  await phone.tapTab('Free text');
  await phone.getField('Question').fill('Last');
  await phone.getField('Points').fill('۴');
  await phone.tapButton('Next');

  expect((await scheduleQuiz(phone, school)).questions).toMatchObject([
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
    { type: 'free', prompt: 'Last', points: 4 },
  ]);
});

test('the first incomplete question opens with its errors', async ({
  phone,
}) => {
  await phone.tapButton('Add question');
  await phone.tapButton('Add question');

  await phone.tapButton('Next');

  await expect(phone.getText('Question 2')).toBeVisible();
  await expect(phone.getField('Question')).toBeFocused();
  await expect(phone.getText('Choose the correct answer.')).toBeVisible();
});

test('a schedule that closes before it opens must be corrected', async ({
  phone,
  school,
}) => {
  await phone.tapButton('Next');
  await phone.tapButton('Opening day');
  await phone.pickDateTime(addDays(getToday(), 10));
  await phone.tapButton('Schedule quiz');
  await expect(phone.getText('It must close after it opens.')).toBeVisible();

  await phone.tapButton('Closing day');
  await phone.pickDateTime(addDays(getToday(), 12));

  expect(
    (await scheduleQuiz(phone, school, 'Schedule quiz')).summary.status,
  ).toBe('scheduled');
});
