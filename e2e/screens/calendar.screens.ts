import { t } from 'i18next';

import { fillPickerField } from '../support/absences';
import { expect, test } from '../support/fixtures';

test('the calendar and its events', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.admin);
  await phone.openFromMenu(t('calendar.title'));
  await expect(phone.getButton('Parents’ tea')).toBeVisible();
  await capture('calendar-month');
  await phone.tapTab(t('calendar.views.agenda'));
  await expect(phone.getButton('Parents’ tea')).toBeVisible();
  await capture('calendar-agenda');
  await phone.tapButton('Parents’ tea');
  await capture('calendar-event');
  await phone.tapButton(t('calendar.event.edit'));
  await fillPickerField(phone, t('calendar.event.endTime'), '12:00');
  await phone.tapButton(t('common.save'));
  await expect(
    phone.getText(t('common.errors.ends_before_start')),
  ).toBeVisible();
  await capture('calendar-event-editor-invalid');
});

test('cancelling classes', async ({ phone, school, capture }) => {
  await phone.signIn(school.admin);
  await phone.openFromMenu(t('calendar.title'));
  await phone.tapButton(t('calendar.change'));
  await capture('calendar-admin-menu');
  await phone.tapButton(t('calendar.cancellations.title'));
  await capture('cancellations-empty');
  await phone.tapButton(t('calendar.cancellations.create'));
  await phone.getField(t('absence.reason')).fill('Heavy snow');
  await capture('cancellation-editor');
  await phone.tapButton(t('calendar.cancellations.save'));
  await expect(phone.getButton(t('calendar.notice.post'))).toBeVisible();
  await capture('cancellation-saved');
  await phone.tapButton(t('calendar.notice.skip'));
  await capture('cancellations');
  await phone.page
    .getByRole('button', {
      name: t('calendar.cancellations.remove', { details: '' }),
    })
    .click();
  await capture('cancellation-delete');
  await phone.tapDialogButton(t('common.delete'));
  await expect(
    phone.getText(t('calendar.cancellations.emptyTitle')),
  ).toBeVisible();

  await phone.tapButton(t('common.back'));
  await phone.setOnline(false);
  await phone.tapButton(t('calendar.next.month'));
  await capture('calendar-offline');
  await phone.tapButton(t('calendar.change'));
  await capture('calendar-admin-menu-offline');
});
