import { fillPickerField } from './support/absences';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createQuiz } from './support/quiz';
import { signInAndGoOffline } from './support/register';

async function cancelTodaysClasses(phone: Phone, reason: string) {
  await phone.openFromMenu('Calendar');
  await phone.tapButton('Add or cancel');
  await phone.tapButton('Cancel classes');
  await phone.getField('Reason').fill(reason);
  await phone.tapButton('Save cancellation');
}

test('the admin adds, edits and deletes an event', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.admin);
  await phone.openFromMenu('Calendar');
  await phone.tapButton('Add or cancel');
  await phone.tapButton('Add event');
  await phone.getField('Title').fill('Open day');
  await phone.tapButton('Save');
  await expect(phone.getText('18:00–19:00')).toBeVisible();

  await phone.tapButton('Edit event');
  await fillPickerField(phone, 'Ends', '20:30');
  await phone.tapButton('Save');
  await expect(phone.getText('18:00–20:30')).toBeVisible();

  await phone.tapButton('Back');
  await phone.tapButton('Open day');
  await phone.tapButton('More actions');
  await phone.tapButton('Delete');
  await phone.tapDialogButton('Delete');
  await expect(phone.getButton('Qur’an 2')).toBeVisible();
  await expect(phone.getButton('Open day')).toBeHidden();
});

test('a cancellation’s reason shows in the calendar and on Home', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.admin);

  await cancelTodaysClasses(phone, 'Heavy snow');
  await phone.tapButton('Not now');

  await expect(phone.getText('10:00–11:00 · Heavy snow')).toBeVisible();
  await phone.openFromMenu('Home');
  await expect(phone.getText('10:00 · Heavy snow')).toBeVisible();
});

test('offline, the calendar shows the cached sessions', async ({
  phone,
  school,
}) => {
  await signInAndGoOffline(phone, school.teacher);

  await phone.openFromMenu('Calendar');

  await expect(phone.getButton('Qur’an 2, 10:00–11:00')).toBeVisible();
});

test('a cancellation can be posted as a notice', async ({ phone, school }) => {
  await phone.signIn(school.admin);
  await cancelTodaysClasses(phone, 'Heavy snow');

  await phone.tapButton('Post as a notice');
  await phone.tapButton('Post notice');

  await phone.openFromMenu('Notices');
  await expect(phone.getText(/^All classes are cancelled · /)).toBeVisible();
});

test('homework opens from its due date', async ({ phone, demo }) => {
  await phone.signIn(demo.learner);
  await phone.openFromMenu('Calendar');

  await phone.tapButton('Surah al-Mulk, 1–10');

  await expect(phone.getField('Your answer')).toBeVisible();
});

test('a learner opens a quiz from its closing date', async ({
  phone,
  school,
}) => {
  await createQuiz(school, { title: 'Tajwid check' });
  await phone.signIn(school.learner);
  await phone.openFromMenu('Calendar');
  await phone.tapTab('Agenda');

  await phone.getText(/^Quiz closes \d\d:\d\d/).click();

  await expect(phone.getButton('Start quiz')).toBeVisible();
});
