import { listAbsenceReports } from '../src/services/generated';
import { addDays } from '../src/utils/dates';
import { createApprovedNotice, fillPickerField } from './support/absences';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  fetchStatusCounts,
  getMarkButton,
  saveMarkAsAdmin,
  signInAndGoOffline,
} from './support/register';
import { actAs, getToday, type School } from './support/server';

function getNextMonday(): string {
  const daysSinceMonday = (new Date(getToday()).getUTCDay() + 6) % 7;
  return addDays(getToday(), 7 - daysSinceMonday);
}

async function openRegister(phone: Phone, date: string) {
  await phone.openFromMenu('Classes');
  await phone.tapButton('Qur’an 2');
  await fillPickerField(phone, 'Another date', date);
}

async function fetchReports(school: School) {
  return (await listAbsenceReports(actAs(school.admin))).data.items;
}

test('acceptance 8: an approved notice pre-marks Monday’s register as excused', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.learner);
  await phone.tapButton('Report an absence');
  await fillPickerField(phone, 'First day', getNextMonday());
  await phone.getField('Reason').fill('Family wedding');
  await phone.tapButton('Send to the office');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.tapButton('Back');
  await phone.signOut();

  await phone.signIn(school.admin);
  await phone.openFromMenu('Absences');
  await phone.tapButton('Reports');
  await phone.tapButton('Adam Nielsen');
  await phone.tapButton('Approve');
  await expect(phone.getText('Nothing to review')).toBeVisible();
  await phone.tapButton('Back');
  await phone.signOut();

  await phone.signIn(school.teacher);
  await openRegister(phone, getNextMonday());

  await expect(getMarkButton(phone, 'Adam Nielsen', 'excused')).toBeChecked();
});

test('acceptance 8: a cached approval pre-marks the register offline', async ({
  phone,
  school,
}) => {
  await createApprovedNotice(school, getNextMonday());
  await signInAndGoOffline(phone, school.teacher);
  await phone.restartApp();

  await openRegister(phone, getNextMonday());

  await expect(getMarkButton(phone, 'Adam Nielsen', 'excused')).toBeChecked();
});

test('a report from yesterday to tomorrow is filed as an explanation and a notice', async ({
  phone,
  school,
}) => {
  const [yesterday, tomorrow] = [
    addDays(getToday(), -1),
    addDays(getToday(), 1),
  ];
  await phone.signIn(school.learner);
  await phone.tapButton('Report an absence');
  await fillPickerField(phone, 'First day', yesterday);
  await fillPickerField(phone, 'Last day', tomorrow);
  await phone.getField('Reason').fill('Fever');

  await phone.tapButton('Send to the office');

  await expect(phone.getText('Pending')).toBeVisible();
  expect(await fetchReports(school)).toMatchObject([
    { kind: 'notice', fromDate: getToday(), toDate: tomorrow },
    { kind: 'explanation', fromDate: yesterday, toDate: yesterday },
  ]);
});

test('a reversed date range gets a message at the field, and the reason is kept', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.learner);
  await phone.tapButton('Report an absence');
  await fillPickerField(phone, 'Last day', addDays(getToday(), -3));
  await phone.getField('Reason').fill('Fever');

  await phone.tapButton('Send to the office');

  await expect(phone.getButton('Last day').locator('..')).toContainText(
    'The end can’t be before the start.',
  );
  await expect(phone.getField('Reason')).toHaveValue('Fever');
});

test('Explain files an explanation for that absence’s class and date', async ({
  phone,
  school,
}) => {
  await saveMarkAsAdmin(school, 'absent');
  await phone.signIn(school.learner);
  await phone.openFromMenu('Absences');

  await phone.getText('Explain').click();
  await phone.getField('Reason').fill('Fever');
  await phone.tapButton('Send to the office');

  await expect
    .poll(() => fetchReports(school))
    .toMatchObject([
      { kind: 'explanation', classId: school.classId, fromDate: getToday() },
    ]);
});

test('the admin reverses a report that they recorded, with a note', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.admin);
  await phone.openFromMenu('Absences');
  await phone.tapButton('Reports');
  await phone.tapTab('Reviewed');
  await phone.tapButton('Record an absence');
  await phone.tapButton('Adam Nielsen');
  await phone.getField('Reason').fill('Fever');
  await phone.tapButton('Save as approved');

  await phone.getField('Note (optional)').fill('Wrong learner');
  await phone.tapButton('Reject instead');

  await expect(phone.getButton('Adam Nielsen')).toContainText('Rejected');
  expect(await fetchReports(school)).toMatchObject([
    { reviewerNote: 'Wrong learner' },
  ]);
});

test('a teacher calls a flagged learner’s guardian in two taps from Home', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.teacher);

  await phone.tapButton('Contact the guardian of Omar Rahman');
  await phone.page.getByRole('button', { name: /^Call .*Father$/ }).click();

  await expect
    .poll(() =>
      phone.page.evaluate(() => localStorage.getItem('device.openedUrl')),
    )
    .toBe('tel:+4500000042');
});

test('the admin deletes a register from the daily registers', async ({
  phone,
  school,
}) => {
  await saveMarkAsAdmin(school, 'absent');
  await phone.signIn(school.admin);
  await phone.openFromMenu('Absences');
  await phone.tapButton('Registers');
  await phone.tapButton('Qur’an 2');

  await phone.tapButton('Delete this register');
  await phone.tapDialogButton('Delete');

  await expect(phone.getText('0 of 1 received')).toBeVisible();
  expect(await fetchStatusCounts(school)).toBeUndefined();
});
