import { saveMarks } from '../src/services/generated';
import { expect } from './support/fixtures';
import { postNotice } from './support/notice';
import { getMarkButton } from './support/register';
import { test } from './support/replica';
import { actAs, getToday } from './support/server';

test('a register saved through one server process appears on an admin’s screen connected to another', async ({
  phone,
  school,
  replicaUrl,
}) => {
  await phone.signIn(school.admin);
  await expect.poll(() => phone.isSocketConnected).toBe(true);
  await phone.openFromMenu('Classes');
  await phone.tapButton('Qur’an 2');
  await Promise.all([
    phone.page.waitForResponse(`**/sessions/${getToday()}`),
    phone.tapButton('Today'),
  ]);
  await expect(getMarkButton(phone, 'Adam Nielsen', 'present')).toBeChecked();

  await saveMarks({
    ...actAs(school.teacher),
    baseURL: replicaUrl,
    path: { classId: school.classId, date: getToday() },
    body: {
      deviceId: 'teacher',
      marks: [
        {
          learnerId: school.learner.membershipId,
          status: 'absent',
          clientUpdatedAt: new Date().toISOString(),
        },
      ],
    },
  });

  await expect(getMarkButton(phone, 'Adam Nielsen', 'absent')).toBeChecked();
});

test('a change made while the socket is down appears when it reconnects', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.learner);
  await postNotice(school.admin, { title: 'While connected' });
  await expect(phone.getButton('While connected')).toBeVisible();
  await phone.setServerReachable(false);
  await postNotice(school.admin, { title: 'While disconnected' });
  expect(phone.isSocketConnected).toBe(false);

  await phone.setServerReachable(true);

  await expect(phone.getButton('While disconnected')).toBeVisible();
});

test('the socket closes on sign-out', async ({ phone, school }) => {
  await phone.signIn(school.learner);
  await expect.poll(() => phone.isSocketConnected).toBe(true);

  await phone.refuseRequests('/auth/logout', 500, 'internal');
  await phone.signOut();

  await expect.poll(() => phone.isSocketConnected).toBe(false);
});
