import { addDays } from '../src/utils/dates';
import { expect, test } from './support/fixtures';
import {
  fetchStatusCounts,
  getMarkButton,
  saveMarkAsAdmin,
  signInAndGoOffline,
  signInAndPrefetch,
  takeRegister,
} from './support/register';
import { getToday } from './support/server';

const ABSENT_NAMES = ['Bilal Ahmed', 'Omar Rahman'];
const TWO_ABSENT = { present: 10, absent: 2, late: 0, excused: 0 };
const HOUR_MS = 3_600_000;

test('acceptance 1: a register saved offline is sent on reconnection', async ({
  phone,
  school,
}) => {
  await signInAndGoOffline(phone, school.teacher);

  await takeRegister(phone, ABSENT_NAMES);

  await expect(phone.getText('1 register queued')).toBeVisible();
  await expect(
    phone.getText('Saved on this phone, will send when online'),
  ).toBeVisible();
  expect(await fetchStatusCounts(school)).toBeUndefined();

  await phone.setOnline(true);

  await expect(phone.getText('1 register queued')).toBeHidden();
  expect(await fetchStatusCounts(school)).toEqual(TWO_ABSENT);
});

test('acceptance 2: a register queued before the app is killed is sent after launch', async ({
  phone,
  school,
}) => {
  await signInAndPrefetch(phone, school.teacher);
  await phone.setServerReachable(false);
  await takeRegister(phone, ABSENT_NAMES);
  await phone.killApp();
  await phone.setServerReachable(true);
  expect(await fetchStatusCounts(school)).toBeUndefined();

  await phone.launchApp();

  await expect.poll(() => fetchStatusCounts(school)).toEqual(TWO_ABSENT);
});

test('a cold start with no network opens a register that was never opened', async ({
  phone,
  school,
}) => {
  await signInAndGoOffline(phone, school.teacher);

  await phone.restartApp();
  await phone.tapButton('Take register');

  await expect(phone.page.getByRole('radiogroup')).toHaveCount(12);
  await expect(
    phone.getText(/^Class list updated: Today, \d\d:\d\d$/),
  ).toBeVisible();
});

test('unsaved taps survive a restart, and Home offers to continue', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.teacher);
  await phone.tapButton('Take register');
  await getMarkButton(phone, 'Elif Yilmaz', 'late').click();

  await phone.restartApp();
  await phone.tapButton('Continue register');

  await expect(getMarkButton(phone, 'Elif Yilmaz', 'late')).toBeChecked();
});

test('a phone that is an hour slow beats an earlier mark that it has not seen', async ({
  phone,
  school,
}) => {
  await phone.context.clock.setSystemTime(Date.now() - HOUR_MS);
  await signInAndGoOffline(phone, school.teacher);
  await saveMarkAsAdmin(school, 'absent');
  await phone.context.clock.setSystemTime(Date.now() - HOUR_MS + 5_000);
  await phone.tapButton('Take register');
  await getMarkButton(phone, 'Adam Nielsen', 'late').click();
  await phone.tapButton('Save register');

  await phone.setOnline(true);

  await expect
    .poll(() => fetchStatusCounts(school))
    .toEqual({ present: 11, absent: 0, late: 1, excused: 0 });
});

test('a mark that the office later changed is shown by name until dismissed', async ({
  phone,
  school,
}) => {
  await signInAndGoOffline(phone, school.teacher);
  await takeRegister(phone, ['Adam Nielsen']);
  await saveMarkAsAdmin(school, 'late');
  await phone.setOnline(true);

  await phone.tapButton('1 mark was not applied');

  await expect(phone.getText('Adam Nielsen')).toBeVisible();
  await expect(
    phone.getText('You marked “Absent”, but someone later marked “Late”.'),
  ).toBeVisible();
  await phone.tapButton('Dismiss');
  await expect(phone.getText('Everything is sent')).toBeVisible();
});

test('the history shows a correction and the mark that it replaced', async ({
  phone,
  school,
}) => {
  await saveMarkAsAdmin(school, 'absent');
  await phone.signIn(school.teacher);
  await phone.tapButton('Qur’an 2');
  await getMarkButton(phone, 'Adam Nielsen', 'late').click();
  await phone.tapButton('Save changes');

  await phone.tapButton('History');

  await expect(phone.getText(/ · Today, \d\d:\d\d$/)).toHaveText([
    /^Amina Said/,
    /^Harun Demir/,
  ]);
});

test('a teacher takes the register of another date', async ({
  phone,
  school,
}) => {
  const date = addDays(getToday(), -45);
  await phone.signIn(school.teacher);
  await phone.tapButton('Take register');
  await phone.tapButton('Another date');
  await phone.pickDateTime(date);

  await phone.tapButton('Save register');

  await expect
    .poll(async () => (await fetchStatusCounts(school, date))?.present)
    .toBe(12);
});

test('a queued register is sent after signing out and in again', async ({
  phone,
  school,
}) => {
  await signInAndGoOffline(phone, school.teacher);
  await takeRegister(phone, ABSENT_NAMES);
  await phone.tapButton('Done');
  await phone.signOut();
  await phone.setOnline(true);

  await phone.signIn(school.teacher);

  await expect.poll(() => fetchStatusCounts(school)).toEqual(TWO_ABSENT);
});

test('a wrong password is explained, and the email is kept', async ({
  phone,
  school,
}) => {
  await phone.submitSignIn({
    email: school.teacher.email,
    password: 'incorrect',
  });

  await expect(
    phone.getText('That email and password don’t match.'),
  ).toBeVisible();
  await expect(phone.getField('Email')).toHaveValue(school.teacher.email);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a register reaches the server', async ({ phone, school }) => {
    await phone.signIn(school.teacher);

    await takeRegister(phone, ABSENT_NAMES);

    await expect.poll(() => fetchStatusCounts(school)).toEqual(TWO_ABSENT);
  });
});

test.describe('at 200% text', () => {
  test.use({ fontScale: 2 });

  test('names on the register are twice their size', async ({
    phone,
    school,
  }) => {
    await phone.signIn(school.teacher);
    await phone.tapButton('Take register');

    await expect(phone.getText('Adam Nielsen')).toHaveCSS('font-size', '30px');
  });
});
