import {
  getAccount,
  listClasses,
  type NotificationData,
} from '../src/services/generated';
import { expect, test } from './support/fixtures';
import { getCategorySwitch, postNotice } from './support/notice';
import { actAs, getToday } from './support/server';

test('a teacher posts, edits and deletes a class notice', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.teacher);
  await phone.tapButton('New notice');
  await phone.getField('Title').fill('Bring a pencil');
  await phone.tapButton('Post notice');

  await phone.tapButton('Bring a pencil');
  await expect(phone.getText('Qur’an 2')).toBeVisible();
  await phone.tapButton('Edit notice');
  await phone.getField('Message').fill('And a <b>ruler</b>');
  await phone.tapButton('Save');
  await expect(phone.getText(/^Edited: /)).toBeVisible();
  await expect(phone.getText('And a <b>ruler</b>')).toBeVisible();

  await phone.tapButton('More actions');
  await phone.tapButton('Delete');
  await phone.tapDialogButton('Delete');
  await expect(phone.getText('No notices yet')).toBeVisible();
});

test('a category turned on with the server unreachable is registered on the next launch', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.learner);
  await phone.openFromMenu('Settings');
  await phone.setServerReachable(false);
  await getCategorySwitch(phone, 'homework').click();
  await expect(phone.getText('Your choices haven’t been sent')).toBeVisible();
  await phone.killApp();
  await phone.setServerReachable(true);

  const [response] = await Promise.all([
    phone.context.waitForEvent('response', received =>
      received.url().endsWith('/notifications/device'),
    ),
    phone.launchApp(),
  ]);

  expect(response.status()).toBe(204);
  expect(response.request().postDataJSON()).toMatchObject({
    categories: ['homework'],
  });
});

test('a tap on a cold start opens the notice under its own membership', async ({
  phone,
  demo,
}) => {
  const { data: account } = await getAccount(actAs(demo.parent));
  const idris = account.memberships.find(
    ({ displayName }) => displayName === 'Idris Khan',
  )!;
  const { data: classes } = await listClasses(
    actAs({ ...demo.parent, membershipId: idris.id }),
  );
  const message: NotificationData = {
    category: 'notices',
    membershipId: idris.id,
    recordId: await postNotice(demo.admin, {
      classId: classes.items[0]?.id,
      title: 'Trip',
      body: 'Only for Idris’s class',
    }),
    date: getToday(),
  };
  await phone.signIn(demo.parent);

  await phone.page.evaluate(
    json => localStorage.setItem('device.tappedNotification', json),
    JSON.stringify(message),
  );
  await phone.restartApp();

  await expect(phone.getText('Only for Idris’s class')).toBeVisible();
});
