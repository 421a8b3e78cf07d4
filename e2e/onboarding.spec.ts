import {
  acceptInvite,
  approveRegistration,
  generateEmail,
  openLink,
  shareNewJoinLink,
  submitRegistration,
  submitTeacherInvite,
} from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { createDailyClass, openFromOffice } from './support/office';
import { Phone } from './support/Phone';
import { takeRegister } from './support/register';
import { getToday } from './support/server';
import {
  confirmImport,
  pickImportFile,
  shareExport,
} from './support/spreadsheet';

function generateCredentials() {
  return { email: generateEmail(), password: 'a new password' };
}

test('a new masjid gets from the public page to an exported register', async ({
  phone: officePhone,
  page,
  browser,
}) => {
  const otherPhone = new Phone(await browser.newContext(), 1);
  await officePhone.launchApp();
  await otherPhone.launchApp();

  await test.step('the masjid registers, and its contact becomes the admin', async () => {
    const admin = generateCredentials();
    await page.goto(API_URL);
    await submitRegistration(page, {
      name: 'Masjid Al-Huda',
      contactName: 'Salma Qureshi',
      contactEmail: admin.email,
    });
    await approveRegistration(admin.email);
    await acceptInvite(officePhone, admin);
  });

  await test.step('the admin creates a class and imports its learners', async () => {
    await createDailyClass(officePhone, 'Hifz');
    await openFromOffice(officePhone, 'ImportLearners');
    await pickImportFile(
      officePhone,
      'Navn;Hold\nSøren Ærø;Hifz\nHana Ali;Hifz',
    );
    await officePhone.tapButton('Next');
    await expect(officePhone.getText('Classes in your list')).toBeVisible();
    await officePhone.tapButton('Next');
    await confirmImport(officePhone);
    await officePhone.tapButton('See classes');
  });

  await test.step('a parent asks for a place, and the admin approves it', async () => {
    const parent = generateCredentials();
    await openLink(otherPhone, await shareNewJoinLink(officePhone));
    await otherPhone.getField('Learner’s name').fill('Layla Noor');
    await otherPhone.getField('Email').fill(parent.email);
    await otherPhone.getField('Password').fill(parent.password);
    await otherPhone.tapButton('Send request');
    await officePhone.tapButton('Back');
    await officePhone.tapButton('Place requests');
    await officePhone.tapButton('Approve');
    await officePhone.tapButton('Back');
    await expect(
      otherPhone.getText('Approved. You have a place.'),
    ).toBeVisible();
    await otherPhone.signOut();
  });

  await test.step('an invited teacher takes the register', async () => {
    const teacher = generateCredentials();
    await submitTeacherInvite(officePhone, teacher.email, 'Hifz');
    await acceptInvite(otherPhone, teacher);
    await takeRegister(otherPhone, ['Hana Ali']);
    await expect(otherPhone.getText('Register sent')).toBeVisible();
  });

  await officePhone.tapButton('Back');
  await officePhone.tapButton('Export');
  expect((await shareExport(officePhone)).lines).toEqual([
    'date,class,learner,status',
    `${getToday()},Hifz,Hana Ali,absent`,
    `${getToday()},Hifz,Layla Noor,present`,
    `${getToday()},Hifz,Søren Ærø,present`,
  ]);
});
