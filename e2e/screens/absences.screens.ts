import { t } from 'i18next';

import { addDays } from '../../src/utils/dates';
import { createApprovedNotice, fillPickerField } from '../support/absences';
import { expect, test } from '../support/fixtures';
import { getToday } from '../support/server';

test('a teacher follows up absences', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.teacher);
  await phone.getButton('Omar Rahman').scrollIntoViewIfNeeded();
  await capture('absences-home-teacher');
  await phone.openFromMenu(t('absence.title'));
  await phone.tapButton(t('absence.overview.filter'));
  await phone.tapChoice('Qur’an 2');
  await capture('absences-overview-class');
  await phone.tapButton('Omar Rahman');
  await capture('absences-learner');
  await phone.tapButton(t('absence.guardian.contact', { name: 'Omar Rahman' }));
  await capture('absences-guardian-contact');
  await phone.tapDialogButton(t('common.close'));
  await phone.getText(t('absence.reportStatuses.rejected')).click();
  await capture('absence-report-teacher');
});

test('a learner reports an absence', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.learner);
  await phone.getButton(t('absence.form.report')).scrollIntoViewIfNeeded();
  await capture('absences-home-learner');
  await phone.openFromMenu(t('absence.title'));
  await capture('absences-own');
  await phone
    .getText(t('absence.reportStatuses.approved'))
    .scrollIntoViewIfNeeded();
  await capture('absences-own-reports');

  await phone.tapButton(t('absence.form.report'));
  await fillPickerField(phone, t('calendar.lastDay'), addDays(getToday(), -2));
  await phone.getField(t('absence.reason')).fill('I have chickenpox.');
  await phone.tapButton(t('absence.form.send'));
  await expect(
    phone.getText(t('common.errors.ends_before_start')),
  ).toBeVisible();
  await capture('absence-form-invalid');
  await fillPickerField(phone, t('calendar.lastDay'), addDays(getToday(), 2));
  await phone.setOnline(false);
  await capture('absence-form-offline');
  await phone.setOnline(true);
  await phone.tapButton(t('absence.form.send'));
  await expect(phone.getButton(t('absence.withdraw.action'))).toBeVisible();
  await capture('absence-report-sent');
  await phone.tapButton(t('absence.withdraw.action'));
  await capture('absence-report-withdraw');
  await phone.tapDialogButton(t('absence.withdraw.action'));
  await expect(phone.getText(t('absence.withdraw.done'))).toBeVisible();
});

test('the admin checks registers and reviews reports', async ({
  phone,
  demo,
  capture,
}) => {
  await phone.signIn(demo.admin);
  await phone.openFromMenu(t('absence.title'));
  await capture('absences-overview-admin');
  await phone.tapButton(t('absence.reports.shortTitle'));
  await capture('absence-reports');
  await phone.tapButton('Aisha Khan');
  await capture('absence-report-review');
  await phone.refuseRequests('/absence-reports/*/decision', 500, 'internal');
  await phone.tapButton(t('absence.review.decide.approved'));
  await capture('absence-report-review-error');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('absence.form.record'));
  await phone.getField(t('member.search.label')).fill('hodzic');
  await capture('absence-learner-picker');
  await phone.tapButton('Hana Hodžić');
  await capture('absence-form-admin');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('absence.daily.title'));
  await capture('daily-registers');
  await fillPickerField(
    phone,
    t('register.anotherDate'),
    addDays(getToday(), -120),
  );
  await capture('daily-registers-empty');
  await fillPickerField(phone, t('register.anotherDate'), getToday());
  await phone.tapButton(t('calendar.previous.day'));
  await phone.tapButton('Qur’an 2');
  await phone.tapButton(t('register.delete.action'));
  await capture('daily-registers-delete');
});

test('absence screens with no data', async ({ phone, school, capture }) => {
  await createApprovedNotice(school, getToday());
  await phone.signIn(school.admin);
  await phone.openFromMenu(t('absence.title'));
  await capture('absences-overview-no-marks');
  await phone.tapButton(t('absence.reports.shortTitle'));
  await capture('absence-reports-empty');
  await phone.refuseRequests('/absence-reports/*', 404, 'not_found');
  await phone.tapTab(t('absence.reports.reviewed.tab'));
  await phone.tapButton('Adam Nielsen');
  await capture('absence-report-unavailable');

  await phone.restartApp();
  await phone.refuseRequests('/absences/overview', 500, 'internal');
  await phone.openFromMenu(t('absence.title'));
  await capture('absences-overview-error');
  await phone.stallRequests('/absences/overview');
  await phone.tapButton(t('common.tryAgain'));
  await capture('absences-overview-loading');
});
