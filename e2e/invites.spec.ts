import { acceptInvite, generateEmail, openLink } from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { openFromOffice } from './support/office';

test('a teacher who is invited to a class and reminded can take its register', async ({
  phone,
  school,
}) => {
  const email = generateEmail();
  await phone.signIn(school.admin);
  await openFromOffice(phone, 'Invites');
  await phone.tapButton('Invite someone');
  await phone.getField('Name').fill('Fatima Noor');
  await phone.getField('Email').fill(email);
  await phone.tapButton('Class (optional)');
  await phone.tapChoice('Qur’an 2');
  await phone.tapButton('Send invitation');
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
  await openFromOffice(phone, 'JoinLinks');
  await phone.tapButton('New join link');
  await phone.tapButton('Create link');
  await phone.tapButton('Share');
  const sharedText = await phone.page.evaluate(() =>
    String(localStorage.getItem('device.sharedText')),
  );

  await phone.tapButton('Withdraw');
  await phone.tapDialogButton('Withdraw');

  await expect(phone.getText('No join links yet')).toBeVisible();
  await openLink(phone, sharedText);
  await expect(phone.getText('This link has been withdrawn')).toBeVisible();
});
