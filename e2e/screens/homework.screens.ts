import { t } from 'i18next';

import { returnSubmission } from '../../src/services/generated';
import { expect, test } from '../support/fixtures';
import { HOMEWORK_TITLE, setHomework } from '../support/homework';
import { addPhoto, drawCameraPhoto } from '../support/media';
import { actAs } from '../support/server';

const DEMO_TITLE = 'Surah al-Mulk, 1–10';

test('a teacher’s homework', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.teacher);
  await phone.getButton('Rules of noon sakinah').scrollIntoViewIfNeeded();
  await capture('homework-home-teacher');
  await phone.openFromMenu(t('homework.title'));
  await capture('homework-list-teacher');
  await phone.openClassTab('Qur’an 2', t('homework.title'));
  await capture('homework-tab-teacher');
  await phone.tapButton(DEMO_TITLE);
  await capture('homework-submissions');

  await phone.tapButton(t('common.moreActions'));
  await capture('homework-actions');
  await phone.tapButton(t('common.edit'));
  await expect(phone.getField(t('homework.editor.title'))).toBeVisible();
  await capture('homework-editor');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.moreActions'));
  await phone.tapButton(t('common.delete'));
  await expect(phone.getButton(t('common.cancel'))).toBeVisible();
  await capture('homework-delete');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton('Copy the letters of qalqalah');
  await capture('homework-submissions-returned');
});

test('marking', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.teacher);
  await phone.tapButton(DEMO_TITLE);
  await phone.tapButton('Bilal Ahmed');
  await capture('homework-marking-paper');
  await phone.tapButton(t('homework.marking.return'));
  await expect(phone.getText(t('homework.errors.result_empty'))).toBeVisible();
  await capture('homework-marking-invalid');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('homework.marking.start'));
  await phone.tapButton(t('homework.photos.position', { number: 1, total: 2 }));
  const photo = phone.page.getByAltText(
    t('homework.photos.position', { number: 1, total: 2 }),
  );
  await expect(photo).toBeVisible();
  await capture('homework-photo');
  await phone.tapButton(t('homework.photos.zoomIn'));
  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBe(2 * phone.page.viewportSize()!.width);
  await capture('homework-photo-zoomed');
  await phone.tapButton(t('common.close'));

  await phone.getField(t('homework.marking.mark')).fill('92');
  await phone
    .getField(t('homework.marking.feedback'))
    .fill('Very neat. Check verse 8 once more.');
  await capture('homework-marking');
  await phone.refuseRequests('/homework/**/result', 422, 'submission_changed');
  await phone.tapButton(t('homework.marking.returnAndNext'));
  await expect(
    phone.getText(t('homework.errors.submission_changed')),
  ).toBeVisible();
  await capture('homework-marking-changed');
});

test('a learner’s homework', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.learner);
  await phone
    .getButton('Copy the letters of qalqalah')
    .scrollIntoViewIfNeeded();
  await capture('homework-home-learner');
  await phone.openFromMenu(t('homework.title'));
  await capture('homework-list-learner');
  await phone.tapButton('Copy the letters of qalqalah');
  await capture('homework-returned');
  await phone.tapButton(t('common.back'));

  await phone.tapButton(DEMO_TITLE);
  await phone
    .getField(t('homework.handIn.answer'))
    .fill('I was not sure about verse 8, so I marked it in pencil.');
  const photo = await drawCameraPhoto(phone.page, 600);
  for (const number of [1, 2]) {
    await addPhoto(phone, photo);
    await expect(
      phone.getButton(t('homework.photos.remove', { number })),
    ).toBeVisible();
  }
  await capture('homework-hand-in');
  await phone.tapButton(t('homework.photos.remove', { number: 2 }));
  await capture('homework-photo-delete');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.setServerReachable(false);
  await phone.tapButton(t('homework.handIn.action'));
  await expect(phone.getText(t('homework.handIn.draftKept'))).toBeVisible();
  await capture('homework-hand-in-failed');
  await phone.setServerReachable(true);
  await phone.tapButton(t('common.tryAgain'));
  await expect(phone.getButton(t('homework.handIn.change'))).toBeVisible();
  await capture('homework-handed-in');
  await phone.tapButton(t('homework.handIn.change'));
  await phone.tapButton(t('homework.handIn.discard'));
  await capture('homework-discard-changes');
  await phone.tapDialogButton(t('common.discard'));
  await expect(phone.getButton(t('homework.handIn.change'))).toBeVisible();
});

test('the states of handing in', async ({ phone, school, capture }) => {
  await setHomework(school, -1);
  await phone.signIn(school.learner);
  await phone.tapButton(HOMEWORK_TITLE);
  await phone.tapButton(t('homework.handIn.action'));
  await capture('homework-hand-in-invalid');

  await phone.setDeviceFlag('isCameraRefused', true);
  await phone.tapButton(t('homework.photos.add'));
  await capture('homework-photo-source');
  await phone.tapButton(t('homework.photos.camera'));
  await phone
    .getButton(t('homework.photos.openSettings'))
    .scrollIntoViewIfNeeded();
  await capture('homework-camera-refused');

  await addPhoto(phone, await drawCameraPhoto(phone.page, 600));
  await phone.setDeviceFlag('isOffline', true);
  await expect(phone.getText(t('common.offline.actionDisabled'))).toBeVisible();
  await capture('homework-hand-in-offline');
  await phone.setDeviceFlag('isOffline', false);
  await phone.stallRequests('/photos');
  await phone.tapButton(t('homework.handIn.action'));
  await capture('homework-hand-in-sending');
});

test('work that is returned during an edit', async ({
  phone,
  school,
  capture,
}) => {
  const homeworkId = await setHomework(school, 1);
  await phone.signIn(school.learner);
  await phone.tapButton(HOMEWORK_TITLE);
  await phone
    .getField(t('homework.handIn.answer'))
    .fill('I have learnt verses 1 to 7.');
  await returnSubmission({
    ...actAs(school.teacher),
    path: { homeworkId, learnerId: school.learner.membershipId },
    body: { revision: 0, mark: 80, feedback: 'Well recited.' },
  });
  await phone.getButton(t('homework.handIn.discard')).scrollIntoViewIfNeeded();
  await capture('homework-unsent-changes');
});

test('homework that is empty, loading or gone', async ({
  phone,
  school,
  capture,
}) => {
  await phone.signIn(school.admin);
  await phone.openFromMenu(t('homework.title'));
  await capture('homework-list-empty');
  await phone.tapButton(t('homework.set'));
  await expect(phone.getField(t('homework.editor.title'))).toBeVisible();
  await phone.tapButton(t('homework.set'));
  await capture('homework-editor-invalid');
  await phone.getField(t('homework.editor.title')).fill(HOMEWORK_TITLE);
  await phone.tapButton(t('homework.set'));

  await phone.stallRequests('/homework/*');
  await phone.tapButton(HOMEWORK_TITLE);
  await capture('homework-loading');
  await phone.tapButton(t('common.back'));
  await phone.refuseRequests('/homework/*', 404, 'not_found');
  await phone.tapButton(HOMEWORK_TITLE);
  await capture('homework-gone');
});
