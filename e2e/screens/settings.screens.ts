import { t } from 'i18next';

import { test } from '../support/fixtures';

test('settings', async ({ phone, school, capture }) => {
  await phone.signIn(school.learner);
  await phone.openFromMenu(t('settings.title'));
  await capture('settings');
  await phone.tapButton(t('settings.appearance'));
  await capture('settings-appearance');
  await phone.tapDialogButton(t('common.close'));
  await phone.tapButton(t('account.signOut.action'));
  await capture('settings-sign-out');
});
