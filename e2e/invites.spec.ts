import {
  acceptInvite,
  generateEmail,
  openLink,
  shareNewJoinLink,
  submitTeacherInvite,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';

test('a teacher who is invited to a class and reminded can take its register', async ({
  phone,
  school,
}) => {
  const email = generateEmail();
  await phone.signIn(school.admin);
  await submitTeacherInvite(phone, email, 'Qur’an 2');
  await phone.tapButton('More actions, Fatima Noor');
  await phone.tapButton('Send again');
  await waitForMail(email, 1);
  await phone.tapButton('Back');
  await phone.signOut();

  await acceptInvite(phone, { email, password: 'a new password' });

  await expect(phone.getButton('Take register')).toBeVisible();
});

test('a shared join link says so once it is withdrawn', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.admin);
  const sharedText = await shareNewJoinLink(phone);

  await phone.tapButton('Withdraw');
  await phone.tapDialogButton('Withdraw');

  await expect(phone.getText('No join links yet')).toBeVisible();
  await openLink(phone, sharedText);
  await expect(phone.getText('This link has been withdrawn')).toBeVisible();
});
