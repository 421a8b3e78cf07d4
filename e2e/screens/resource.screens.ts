import { t } from 'i18next';

import { MAX_RESOURCE_BYTES } from '../../src/constants/uploadLimits';
import { expect, test } from '../support/fixtures';
import { chooseFile, createPdf } from '../support/media';

test('a teacher’s resources', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.teacher);
  await phone.openClassTab('Qur’an 2', t('resource.title'));
  await capture('resource-tab');
  await phone.tapButton('Noon sakinah chart');
  await capture('resource-detail');
  await phone.tapButton(t('common.moreActions'));
  await phone.tapButton(t('resource.editor.details'));
  await phone.tapButton('Surah al-Mulk');
  await capture('resource-move');
  await phone.tapButton(t('common.save'));

  await phone.tapButton(t('common.moreActions'));
  await phone.tapButton(t('common.delete'));
  await expect(phone.getButton(t('common.cancel'))).toBeVisible();
  await capture('resource-delete');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('resource.editor.version'));
  await capture('resource-new-version');
});

test('adding a resource', async ({ phone, school, capture }) => {
  await phone.signIn(school.teacher);
  await phone.openClassTab('Qur’an 2', t('resource.title'));
  await capture('resource-tab-empty');
  await phone.tapButton(t('resource.add.link'));
  await phone.tapButton(t('common.save'));
  await capture('resource-link-invalid');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('resource.add.file'));
  await chooseFile(
    phone,
    t('resource.editor.chooseFile'),
    createPdf('Workbook.pdf', ' '.repeat(MAX_RESOURCE_BYTES)),
  );
  await expect(
    phone.getText(t('resource.errors.resource_too_large')),
  ).toBeVisible();
  await capture('resource-file-too-large');
  await chooseFile(
    phone,
    t('resource.editor.replaceFile'),
    createPdf('Chapter 1.pdf'),
  );
  await phone.stallRequests('/files');
  await phone.tapButton(t('common.save'));
  await capture('resource-file-sending');
});

test('a learner’s resources', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.learner);
  await phone.openClassTab('Qur’an 2', t('resource.title'));
  await phone.tapButton('Listen and repeat');
  await capture('resource-link-learner');
  await phone.tapButton(t('common.back'));
  await phone.tapButton('How to set out your page');
  await capture('resource-photo-learner');
  await phone.setOnline(false);
  await capture('resource-offline');
});
