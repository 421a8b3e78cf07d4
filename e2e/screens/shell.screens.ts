import { t } from 'i18next';

import { expect, test } from '../support/fixtures';

test('signing in', async ({ phone, school, capture }) => {
  await phone.launchApp();
  await expect(phone.getText(t('account.signIn.title'))).toBeVisible();
  await capture('sign-in');
  await phone.tapButton(t('account.signIn.submit'));
  await capture('sign-in-invalid');
  await phone.submitSignIn({
    email: school.teacher.email,
    password: 'incorrect',
  });
  await expect(phone.getText(t('account.signIn.failed'))).toBeVisible();
  await capture('sign-in-refused');
});

test('the office’s navigation', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.admin);
  await capture('home-admin');
  await phone.getText(t('verse.title')).scrollIntoViewIfNeeded();
  await capture('home-admin-end');
  await phone.openFromMenu(t('classes.title'));
  await capture('classes-admin');
  await phone.tapButton(t('common.openMenu'));
  await capture('drawer');
});

test('a learner’s navigation', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.learner);
  await capture('home-learner');
  await phone.getButton(t('absence.form.report')).scrollIntoViewIfNeeded();
  await capture('home-learner-end');
  await phone.openFromMenu(t('classes.title'));
  await capture('classes-learner');
});

test('a failed start', async ({ phone, capture }) => {
  await phone.launchApp();
  await phone.page.goto('/metadata.json');
  await phone.page.evaluate(() =>
    localStorage.setItem('database', 'not base64!'),
  );
  await phone.restartApp();
  await expect(phone.getText(t('common.startup.title'))).toBeVisible();
  await capture('startup-error');
});
