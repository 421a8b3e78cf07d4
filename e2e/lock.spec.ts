import { expect, test } from './support/fixtures';
import { enableLock, getLockSwitch, leaveApp } from './support/lock';

test.beforeEach(async ({ phone, school }) => {
  await phone.context.clock.install();
  await phone.signIn(school.teacher);
});

test('acceptance 7: six minutes away prompts for authentication, and two do not', async ({
  phone,
}) => {
  const prompts = await enableLock(phone);

  await leaveApp(phone, 2);

  await expect(getLockSwitch(phone)).toBeVisible();
  expect(prompts.messages).toEqual(['Turn on app lock']);

  await leaveApp(phone, 6);

  await expect
    .poll(() => prompts.messages)
    .toEqual(['Turn on app lock', 'Unlock Hudur']);
  await expect(phone.page.getByRole('button')).toHaveText([
    /Try again/,
    /Sign out/,
  ]);
});

test('Try again returns to the dialog that was open', async ({ phone }) => {
  const prompts = await enableLock(phone);
  await phone.tapButton('Appearance');
  await leaveApp(phone, 6);
  await expect.poll(() => prompts.messages).toContain('Unlock Hudur');
  await expect(phone.page.getByRole('radio')).toHaveCount(0);

  prompts.isAccepted = true;
  await phone.tapDialogButton('Try again');

  await expect(phone.page.getByRole('radio')).toHaveCount(3);
});

test('a cold start is locked, and Sign out leads to the password', async ({
  phone,
}) => {
  await enableLock(phone);
  await phone.restartApp();
  await expect(phone.getText('Hudur is locked')).toBeVisible();

  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out');

  await expect(phone.getField('Password')).toBeVisible();
});
