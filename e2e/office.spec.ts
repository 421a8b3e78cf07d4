import { getAccount, listClassMembers } from '../src/services/generated';
import { addDays } from '../src/utils/dates';
import { expect, test } from './support/fixtures';
import {
  createDailyClass,
  createEmptyMasjid,
  openFromOffice,
} from './support/office';
import { getMarkButton } from './support/register';
import { actAs, createSchool, getToday } from './support/server';

test('the checklist leads an empty masjid to its first register', async ({
  phone,
}) => {
  await phone.signIn(await createEmptyMasjid());
  await createDailyClass(phone, 'Hifz');
  await expect(phone.getText('1 of 4')).toBeVisible();

  await phone.tapButton('Add your learners');
  await phone.tapButton('Add a new learner by name');
  await phone.page.getByRole('switch').click();
  for (const name of ['Nuh', 'Hud']) {
    await phone.getField('Full name').fill(name);
    await phone.tapButton('Save');
    await expect(phone.getField('Full name')).toBeEmpty();
  }
  await phone.tapButton('Close');

  await phone.tapButton('Hifz');
  await getMarkButton(phone, 'Nuh', 'absent').click();
  await phone.tapButton('Save register');
  await phone.tapButton('Done');

  await expect(phone.getText('1 of 1')).toBeVisible();
  await expect(phone.getButton('Here today, 50%')).toBeVisible();
});

test('the office adds a learner from an empty register', async ({ phone }) => {
  await phone.signIn(await createEmptyMasjid());
  await createDailyClass(phone, 'Hifz');
  await phone.tapButton('Hifz');

  await phone.tapButton('Add learners');
  await phone.tapButton('Add a new learner by name');
  await phone.getField('Full name').fill('Nuh');
  await phone.tapButton('Save');

  await expect(getMarkButton(phone, 'Nuh', 'present')).toBeChecked();
});

test('several learners leave a class on a later date', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.admin);
  await phone.openClassTab('Qur’an 2', 'Members');
  await phone.tapButton('Select');
  await phone.tapChoice('Adam Nielsen');
  await phone.tapChoice('Bilal Ahmed');
  await phone.tapButton('Take out');
  const lastDate = addDays(getToday(), 6);
  await phone.tapButton('Off the register from');
  await phone.pickDateTime(addDays(lastDate, 1));
  await phone.tapButton('Take out');

  await expect(phone.getText(/^Until /)).toHaveCount(2);
  const { data } = await listClassMembers({
    ...actAs(school.teacher),
    path: { classId: school.classId },
  });
  expect(data.learners.slice(0, 3).map(({ endsOn }) => endsOn)).toEqual([
    lastDate,
    undefined,
    lastDate,
  ]);
});

test('a place request is attached to an existing learner', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.admin);
  await phone.tapButton('Place requests');
  await phone.getButton('This is a learner we already have').nth(1).click();
  await phone.tapButton('Naima Nasser');
  await phone.tapDialogButton('Attach and approve');
  await expect(phone.getText('Naima Nasser')).toHaveCount(0);

  await phone.tapButton('Back');
  await openFromOffice(phone, 'Members');
  await phone.getField('Search by name').fill('nasser naima');
  await phone.tapButton('Naima Nasser');
  await expect(phone.getButton('Detach login')).toBeVisible();
});

test('a learner beyond the first page is reached by scrolling', async ({
  phone,
}) => {
  await phone.signIn((await createSchool(43)).admin);
  await openFromOffice(phone, 'Members');
  await phone.getButton('Adam Nielsen').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.getButton('Zainab Osman')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test('an erased learner leaves the list', async ({ phone, school }) => {
  await phone.signIn(school.admin);
  await openFromOffice(phone, 'Members');
  await phone.tapButton('Adam Nielsen');

  await phone.tapButton('Erase learner');
  await phone.tapDialogButton('Erase learner');

  await expect(phone.getButton('Aisha Khan')).toBeVisible();
  await expect(phone.getButton('Adam Nielsen')).toBeHidden();
});

test('a new name and time zone apply at once', async ({ phone, school }) => {
  await phone.signIn(school.admin);
  await phone.openFromMenu('Office');
  await phone.tapButton('Masjid details');
  await phone.getField('Masjid name').fill('Masjid Quba');
  await phone.tapButton('Time zone');
  await phone.getField('City').fill('kara');
  await phone.tapChoice('Karachi');
  await phone.tapButton('Save');
  await phone.openFromMenu('Home');

  await expect(phone.getText('Masjid Quba')).toBeVisible();
  const { data } = await getAccount(actAs(school.teacher));
  expect(data.memberships[0]?.timezone).toBe('Asia/Karachi');
});

test('a removed learner can be restored', async ({ phone, school }) => {
  await phone.signIn(school.admin);
  await openFromOffice(phone, 'Members');
  await phone.tapButton('Adam Nielsen');
  await phone.tapButton('Remove from masjid');
  await phone.tapDialogButton('Remove from masjid');

  await phone.tapButton('Restore learner');
  await phone.tapDialogButton('Restore learner');

  await expect(phone.getButton('Add to a class')).toBeVisible();
});

test('a teacher becomes an administrator', async ({ phone, school }) => {
  await phone.signIn(school.admin);
  await openFromOffice(phone, 'Members');
  await phone.tapTab('Staff');
  await phone.tapButton(school.teacher.displayName);

  await phone.tapButton('Make administrator');
  await phone.tapDialogButton('Make administrator');

  await expect(phone.getButton('Make teacher')).toBeVisible();
});
