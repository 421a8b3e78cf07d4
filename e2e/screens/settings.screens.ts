import { t } from 'i18next';

import { expect, test } from '../support/fixtures';
import { enableLock, getLockSwitch } from '../support/lock';

test('settings', async ({ phone, school, capture }) => {
  await phone.signIn(school.learner);
  await enableLock(phone);
  await capture('settings');
  await phone.tapButton(t('settings.appearance'));
  await capture('settings-appearance');
  await phone.tapDialogButton(t('common.close'));
  await phone.tapButton(t('account.signOut.action'));
  await capture('settings-sign-out');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('settings.about.title'));
  await capture('settings-about');
  await phone
    .getText(t('settings.about.statements.design.text'))
    .scrollIntoViewIfNeeded();
  await capture('settings-credits');
});

test('the app lock', async ({ phone, school, capture }) => {
  await phone.signIn(school.learner);
  await enableLock(phone);
  await phone.tapButton(t('settings.language'));
  await capture('settings-language');
  await phone.setDeviceFlag('isInBackground', true);
  await capture('lock-app-switcher');
  await phone.setDeviceFlag('isInBackground', false);
  await phone.restartApp();
  await expect(phone.getText(t('lock.message'))).toBeVisible();
  await capture('lock');

  await phone.setDeviceFlag('hasNoLock', true);
  await phone.setDeviceFlag('isInBackground', true);
  await phone.setDeviceFlag('isInBackground', false);
  await expect(phone.getText(t('lock.cannotUnlock'))).toBeVisible();
  await capture('lock-unavailable');
  await phone.tapButton(t('account.signOut.action'));
  await capture('lock-sign-out');
  await phone.tapButton(t('account.signOut.action'));
  await phone.signIn(school.learner);
  await phone.openFromMenu(t('settings.title'));
  await getLockSwitch(phone).click();
  await expect(phone.getText(t('lock.unavailable'))).toBeVisible();
  await capture('settings-lock-unavailable');
});
