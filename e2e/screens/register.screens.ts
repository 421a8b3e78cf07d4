import { t } from 'i18next';

import { addDays } from '../../src/utils/dates';
import { expect, test } from '../support/fixtures';
import {
  getMarkButton,
  saveMarkAsAdmin,
  signInAndGoOffline,
  signInAndPrefetch,
  takeRegister,
} from '../support/register';
import { getToday } from '../support/server';

test('taking a register', async ({ phone, demo, capture }) => {
  await signInAndPrefetch(phone, demo.teacher, 3);
  await capture('home-teacher');
  await phone.tapButton('Qur’an 2');
  await getMarkButton(phone, 'Hamza Warsame', 'late').click();
  await getMarkButton(phone, 'Bilal Ahmed', 'absent').click();
  await capture('register');

  await phone.setOnline(false);
  await phone.tapButton(t('register.save'));
  await capture('register-queued');
  await phone.tapButton(t('common.done'));
  await capture('home-queued');
  await phone.tapButton(t('register.queue.queued', { count: 1 }));
  await capture('register-queue');
  await phone.setOnline(true);
  await expect(phone.getText(t('register.queue.emptyTitle'))).toBeVisible();
  await capture('register-queue-empty');
});

test('registers of other dates', async ({ phone, demo, capture }) => {
  async function openDate(dayOffset: number) {
    await phone.tapButton(t('register.anotherDate'));
    await phone.pickDateTime(addDays(getToday(), dayOffset));
  }

  await signInAndPrefetch(phone, demo.teacher, 3);
  await phone.openFromMenu(t('classes.title'));
  await capture('classes-teacher');
  await phone.tapButton('Qur’an 2');
  await capture('class-register-tab');
  await openDate(-2);
  await capture('register-taken');
  await phone.tapButton(t('register.history.title'));
  await capture('register-history');
  await phone.tapButton(t('common.back'));
  await openDate(1);
  await capture('register-future');
  await openDate(-16);
  await capture('register-cancelled');
  await openDate(-200);
  await capture('register-empty');

  await phone.stallRequests('/classes/*/sessions/*');
  await openDate(-40);
  await capture('register-loading');
  await phone.refuseRequests('/classes/*/sessions/*', 500, 'internal');
  await openDate(-41);
  await capture('register-error');
  await phone.refuseRequests('/classes/*/sessions/*', 404, 'not_found');
  await openDate(-42);
  await capture('register-unavailable');
  await phone.setOnline(false);
  await openDate(-43);
  await capture('register-offline');
});

test('a register that needs attention', async ({ phone, school, capture }) => {
  await signInAndGoOffline(phone, school.teacher);
  await takeRegister(phone, ['Adam Nielsen']);
  await saveMarkAsAdmin(school, 'late');
  await phone.setOnline(true);
  await expect(
    phone.getButton(t('register.queue.conflicts', { count: 1 })),
  ).toBeVisible();

  await phone.refuseRequests('/**/marks', 404, 'not_found');
  await getMarkButton(phone, 'Aisha Khan', 'absent').click();
  await phone.tapButton(t('register.saveChanges'));
  await phone.tapButton(t('register.queue.rejected', { count: 1 }));
  await capture('register-queue-rejected');
  await phone.tapButton(t('common.discard'));
  await capture('register-queue-discard');
});
