import { t } from 'i18next';

import { deleteNotice } from '../../src/services/generated';
import { expect, test } from '../support/fixtures';
import { getCategorySwitch, postNotice } from '../support/notice';
import { actAs } from '../support/server';

test('reading notices', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.learner);
  await phone.getButton('Hijrah map project').scrollIntoViewIfNeeded();
  await capture('notices-home');
  await phone.openFromMenu(t('notice.title'));
  await capture('notices');
  await phone.tapButton('Parents’ tea after Dhuhr');
  await capture('notice');
  await phone.tapButton(t('common.back'));

  const title = 'مسابقة حفظ القرآن الكريم السنوية لجميع الفصول والأعمار';
  const noticeId = await postNotice(demo.admin, {
    title,
    body: 'التسجيل مفتوح في مكتب الإدارة حتى نهاية الشهر.',
  });
  await phone.tapButton(title);
  await capture('notice-arabic');
  await deleteNotice({ ...actAs(demo.admin), path: { noticeId } });
  await expect(phone.getText(t('common.unavailable.title'))).toBeVisible();
  await capture('notice-unavailable');
});

test('writing a notice', async ({ phone, school, capture }) => {
  await phone.signIn(school.admin);
  await phone.openFromMenu(t('notice.title'));
  await capture('notices-empty');
  await phone.tapButton(t('notice.new'));
  await phone.tapButton(t('notice.post'));
  await capture('notice-editor-invalid');
  await phone.getField(t('notice.fields.title')).fill('Trip to the library');
  await phone
    .getField(t('notice.fields.body'))
    .fill(
      'We leave the masjid at 10:00 and are back before Dhuhr. Please bring a coat.',
    );
  await phone.tapButton(t('notice.fields.audience'));
  await capture('notice-editor-audience');
  await phone.tapChoice('Qur’an 2');
  await phone.setServerReachable(false);
  await phone.tapButton(t('notice.post'));
  await capture('notice-editor-error');
  await phone.setServerReachable(true);
  await phone.tapButton(t('common.tryAgain'));
  await expect(phone.getButton('Trip to the library')).toBeVisible();
  await capture('notices-posted');

  await phone.tapButton('Trip to the library');
  await phone.tapButton(t('common.moreActions'));
  await phone.tapButton(t('common.delete'));
  await expect(phone.getButton(t('common.cancel'))).toBeVisible();
  await capture('notice-delete');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('notice.edit'));
  await phone.setOnline(false);
  await capture('notice-editor-offline');
});

test('a class’s notices', async ({ phone, demo, capture }) => {
  async function openNoticesTab(className: string) {
    await phone.tapButton(className);
    await phone.tapTab(t('notice.title'));
  }

  await phone.signIn(demo.teacher);
  await phone.getButton(t('notice.new')).scrollIntoViewIfNeeded();
  await capture('notices-home-teacher');
  await phone.openFromMenu(t('classes.title'));
  await openNoticesTab('Qur’an 2');
  await capture('class-notices-tab');
  await phone.tapButton(t('common.back'));
  await phone.stallRequests('/notices*');
  await openNoticesTab('Seerah');
  await capture('notices-loading');
  await phone.tapButton(t('common.back'));
  await phone.refuseRequests('/notices*', 500, 'internal');
  await openNoticesTab('Qa’idah 1');
  await capture('notices-error');
  await phone.tapButton(t('common.back'));
  await phone.setOnline(false);
  await openNoticesTab('Qur’an 2');
  await capture('notices-offline');
});

test('notification settings', async ({ phone, school, capture }) => {
  await phone.signIn(school.learner);
  await phone.openFromMenu(t('settings.title'));
  await phone.setDeviceFlag('refusesNotifications', true);
  await getCategorySwitch(phone, 'reminders').click();
  await expect(
    phone.getButton(t('notification.permissionDenied.title')),
  ).toBeVisible();
  await expect(getCategorySwitch(phone, 'reminders')).not.toBeChecked();
  await capture('notifications-denied');
  await phone.setDeviceFlag('refusesNotifications', false);
  await getCategorySwitch(phone, 'reminders').click();
  await getCategorySwitch(phone, 'homework').click();
  await capture('notifications');
  await phone.setDeviceFlag('lacksPushCarrier', true);
  await getCategorySwitch(phone, 'notices').click();
  await phone
    .getText(t('notification.failures.noCarrier.message'))
    .scrollIntoViewIfNeeded();
  await capture('notifications-failed');

  await phone.context.route('**/notifications/availability', route =>
    route.fulfill({ json: { isAvailable: false } }),
  );
  await phone.restartApp();
  await phone.openFromMenu(t('settings.title'));
  await phone
    .getText(t('notification.unavailable.message'))
    .scrollIntoViewIfNeeded();
  await capture('notifications-unavailable');
});
