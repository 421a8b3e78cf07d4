import {
  createInviteUrl,
  createJoinUrl,
  generateEmail,
  openLink,
  openSwitcher,
} from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { waitForMailedLink } from './support/mail';

const PASSWORD = 'a new password';

test('an invitation works once', async ({ phone, school }) => {
  const url = await createInviteUrl(school.admin, 'admin', 'Salma Qureshi');
  await phone.signIn(school.classmate);
  await openLink(phone, url);
  await phone.tapButton('Accept invitation');
  await expect(phone.getText('Welcome to Masjid An-Nur')).toBeVisible();

  await openLink(phone, url);

  await expect(phone.getText('This link has already been used')).toBeVisible();
});

test('a parent uses one join link for two children and a second class', async ({
  phone,
  demo,
}) => {
  const url = await createJoinUrl(demo.admin);
  const getPendingEnrolmentRows = () =>
    phone.getText('Waiting for the office to answer');
  async function requestClass(className: string) {
    await phone.tapButton('Class');
    await phone.tapChoice(className);
    await phone.tapButton('Send request');
    await expect(phone.getText('Your requests')).toBeVisible();
    await expect(phone.getText(className)).toBeVisible();
  }
  await phone.launchApp();

  await phone.tapButton('New here?');
  await phone.getField('Link or code').fill(url.slice(-12).toLowerCase());
  await phone.tapButton('Next');
  await phone.getField('Learner’s name').fill('Layla Noor');
  await phone.getField('Email').fill(generateEmail());
  await phone.getField('Password').fill(PASSWORD);
  await requestClass('Hifz');

  await openLink(phone, url.replace(API_URL, 'hudur:/'));
  await phone.tapButton('Who is it for?');
  await phone.tapChoice('Layla Noor');
  await requestClass('Arabic 1');
  await expect(getPendingEnrolmentRows()).toHaveCount(2);

  await openLink(phone, url);
  await phone.getField('Learner’s name').fill('Musa Noor');
  await requestClass('Seerah');
  await expect(getPendingEnrolmentRows()).toHaveCount(1);

  await openSwitcher(phone);
  await phone.tapChoice('Layla Noor');
  await expect(getPendingEnrolmentRows()).toHaveCount(2);
  await expect(phone.getText('Seerah')).toBeHidden();
});

test('a forgotten password is reset from the mailed link, also while someone else is signed in', async ({
  phone,
  school,
}) => {
  await phone.launchApp();
  await phone.getField('Email').fill(school.teacher.email);
  await phone.tapButton('Forgot password?');
  await phone.tapButton('Send link');
  await expect(phone.getText('Check your email')).toBeVisible();
  await phone.tapButton('Close');
  await phone.signIn(school.learner);

  await openLink(phone, await waitForMailedLink(school.teacher.email));
  await phone.getField('New password').fill(PASSWORD);
  await phone.tapButton('Save');

  await expect(phone.getText('Assalamu alaikum, Amina')).toBeVisible();
  await phone.signOut();
  await phone.signIn({ email: school.teacher.email, password: PASSWORD });
});

test.describe('in Settings', () => {
  test.beforeEach(async ({ phone, school }) => {
    await phone.signIn(school.teacher);
    await phone.openFromMenu('Settings');
  });

  test('a user changes their name', async ({ phone }) => {
    await phone.tapButton('Amina Said');

    await phone.getField('Your name').fill('Amina Yusuf');
    await phone.tapButton('Save');

    await expect(phone.getButton('Amina Yusuf')).toBeVisible();
  });

  test('a user changes their password', async ({ phone, school }) => {
    await phone.tapButton('Amina Said');
    await phone.tapButton('Change password');

    await phone.getField('Current password').fill(school.teacher.password);
    await phone.getField('New password').fill(PASSWORD);
    await phone.tapButton('Save');

    await expect(phone.getText('Password changed')).toBeVisible();
  });

  test('a deleted account cannot sign in', async ({ phone, school }) => {
    await phone.tapButton('Delete account');
    await phone.getField('Password').fill(school.teacher.password);
    await phone.tapButton('Delete my account');
    await expect(phone.getText('Welcome back')).toBeVisible();

    await phone.submitSignIn(school.teacher);

    await expect(phone.getText('Couldn’t sign you in')).toBeVisible();
  });
});
