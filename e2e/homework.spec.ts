import { getFileUrl, getSubmission } from '../src/services/generated';
import { expect, test } from './support/fixtures';
import {
  getOwnSubmission,
  HOMEWORK_TITLE,
  setHomework,
  submitText,
} from './support/homework';
import {
  addPhoto,
  drawCameraPhoto,
  expectNormalizedPhoto,
} from './support/media';
import type { Phone } from './support/Phone';
import { actAs } from './support/server';

async function draftAnswerWithPhoto(phone: Phone, answer: string) {
  await phone.tapButton(HOMEWORK_TITLE);
  await phone.getField('Your answer').fill(answer);
  await addPhoto(phone, await drawCameraPhoto(phone.page, 400));
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
}

async function submitDraft(phone: Phone) {
  await phone.tapButton('Hand in');
  await expect(phone.getButton('Change my work')).toBeVisible();
}

test('acceptance 3: a learner gets neither a classmate’s submission nor its photo', async ({
  phone,
  school,
}) => {
  const homeworkId = await setHomework(school, 2);
  await phone.signIn(school.classmate);
  await draftAnswerWithPhoto(phone, 'A private answer');
  await submitDraft(phone);
  const { id, photoKeys } = await getOwnSubmission(
    school.classmate,
    homeworkId,
  );

  const asLearner = actAs(school.learner);
  await expect(
    getSubmission({ ...asLearner, path: { submissionId: id } }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(
    getFileUrl({ ...asLearner, path: { key: photoKeys[0]! } }),
  ).rejects.toMatchObject({ status: 404 });

  await phone.tapButton('Back');
  await phone.signOut();
  await phone.signIn(school.learner);
  await phone.tapButton(HOMEWORK_TITLE);
  await expect(phone.getField('Your answer')).toHaveValue('');
  await expect(phone.getText('Photos · 0 of 5')).toBeVisible();
});

test('acceptance 4: a late photo is saved, flagged, and stored at 2 MB or less', async ({
  phone,
  school,
}) => {
  const homeworkId = await setHomework(school, -1);
  await phone.signIn(school.learner);
  await phone.tapButton(HOMEWORK_TITLE);
  const photo = await drawCameraPhoto(phone.page);
  expect(photo.buffer.length).toBeGreaterThan(6_000_000);

  await addPhoto(phone, photo);
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
  await submitDraft(phone);

  await expect(phone.getText('Late')).toBeVisible();
  const { photoKeys } = await getOwnSubmission(school.learner, homeworkId);
  await expectNormalizedPhoto(phone.page, school.teacher, photoKeys[0]!);
});

test('a file that is no photo is refused, and the draft stays', async ({
  phone,
  school,
}) => {
  await setHomework(school, 2);
  await phone.signIn(school.learner);
  await draftAnswerWithPhoto(phone, 'My answer');

  await addPhoto(phone, {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('<html></html>'),
  });

  await expect(phone.getText('That photo couldn’t be added')).toBeVisible();
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
});

test('the draft survives a failed upload and a restart', async ({
  phone,
  school,
}) => {
  const homeworkId = await setHomework(school, 2);
  await phone.signIn(school.learner);
  await draftAnswerWithPhoto(phone, 'My answer');

  await phone.setServerReachable(false);
  await phone.tapButton('Hand in');
  await expect(
    phone.getText('Your answer and photos are still here.'),
  ).toBeVisible();
  await phone.setServerReachable(true);
  await phone.restartApp();
  await phone.tapButton(HOMEWORK_TITLE);
  await submitDraft(phone);

  expect(await getOwnSubmission(school.learner, homeworkId)).toMatchObject({
    text: 'My answer',
    photoKeys: [expect.any(String)],
  });
});

test('a learner changes their answer and keeps its photo', async ({
  phone,
  school,
}) => {
  const homeworkId = await setHomework(school, 2);
  await phone.signIn(school.learner);
  await draftAnswerWithPhoto(phone, 'First answer');
  await submitDraft(phone);
  const { photoKeys } = await getOwnSubmission(school.learner, homeworkId);

  await phone.tapButton('Change my work');
  await phone.getField('Your answer').fill('Second answer');
  await submitDraft(phone);

  expect(await getOwnSubmission(school.learner, homeworkId)).toMatchObject({
    text: 'Second answer',
    photoKeys,
  });
});

test.describe('returned work', () => {
  test.beforeEach(async ({ phone, school }) => {
    const homeworkId = await setHomework(school, 2);
    await submitText(school.learner, homeworkId, 'First answer');
    await submitText(school.classmate, homeworkId, 'Second answer');
    await phone.signIn(school.teacher);
    await phone.tapButton(HOMEWORK_TITLE);
    await phone.tapButton('Start marking');
    await phone.getField('Mark out of 100').fill('٨٥');
    await phone.getField('Feedback').fill('Very neat.');
    await phone.tapButton('Return and next');
    await expect(phone.getText('Second answer')).toBeVisible();
  });

  test('the last submission leads back to the class', async ({ phone }) => {
    await phone.getField('Mark out of 100').fill('70');
    await phone.tapButton('Return');

    await expect(phone.getText('All returned')).toBeVisible();
  });

  test('the learner reads the mark and feedback', async ({ phone, school }) => {
    await phone.restartApp();
    await phone.signOut();
    await phone.signIn(school.learner);

    await phone.tapButton(HOMEWORK_TITLE);

    await expect(phone.getText('85 out of 100')).toBeVisible();
    await expect(phone.getText('Very neat.')).toBeVisible();
  });
});

test('a teacher sets, edits and deletes homework', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.teacher);
  await phone.openClassTab('Qur’an 2', 'Homework');
  await phone.tapButton('Set homework');
  await phone.getField('Title').fill('Qalqalah');
  await phone.tapButton('Set homework');
  await phone.tapButton('Qalqalah');

  await phone.tapButton('More actions');
  await phone.tapButton('Edit');
  await phone.tapButton('Due time');
  await phone.pickDateTime('09:30');
  await phone.tapButton('Save');
  await expect(phone.getText(/^Due .*, 09:30$/)).toBeVisible();

  await phone.tapButton('More actions');
  await phone.tapButton('Delete');
  await expect(phone.getText('Delete “Qalqalah”?')).toBeVisible();
  await phone.tapDialogButton('Delete');
  await expect(phone.getText('No homework yet')).toBeVisible();
});
