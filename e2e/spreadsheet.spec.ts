import { listClasses } from '../src/services/generated';
import { addDays } from '../src/utils/dates';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { openFromOffice } from './support/office';
import { saveMarkAsAdmin } from './support/register';
import { actAs, getToday, type School } from './support/server';
import {
  confirmImport,
  pasteImportRows,
  pickImportFile,
  shareExport,
  toggleSaturday,
} from './support/spreadsheet';

async function fetchLearnerCounts(school: School) {
  const { data } = await listClasses(actAs(school.admin));
  return Object.fromEntries(
    data.items.map(({ name, learnerCount }) => [name, learnerCount]),
  );
}

test.beforeEach(({ phone, school }) => phone.signIn(school.admin));

test('acceptance 9: 30 days of attendance are offered in the share sheet as CSV', async ({
  phone,
  school,
}) => {
  const dates = Array.from({ length: 30 }, (_, index) =>
    addDays(getToday(), index - 29),
  );
  await Promise.all(dates.map(date => saveMarkAsAdmin(school, 'late', date)));
  await openFromOffice(phone, 'Export');

  const { name, lines } = await shareExport(phone);

  expect(name).toMatch(/^attendance-.*\.csv$/);
  expect(lines).toEqual([
    'date,class,learner,status',
    ...dates.map(date => `${date},Qur’an 2,Adam Nielsen,late`),
  ]);
});

test('a failed export shares nothing, and the next one works', async ({
  phone,
}) => {
  let downloadCount = 0;
  phone.page.on('download', () => (downloadCount += 1));
  await openFromOffice(phone, 'Export');
  await phone.tapChoice('Learners');
  await phone.refuseRequests('/exports/**', 500, 'internal');

  await phone.tapButton('Export and share');
  await expect(phone.getText(/went wrong on our side/)).toBeVisible();
  await phone.context.unrouteAll();
  const { lines } = await shareExport(phone);

  expect(lines).toHaveLength(13);
  expect(downloadCount).toBe(1);
});

test('a file fills an existing and a new class, and a second import of it adds nobody', async ({
  phone,
  school,
}) => {
  const file =
    "Elever 2027;;\r\nNavn;Hold;Telefon\r\nÅse Møller;QUR'AN 2;0001\r\nÅse Møller;Hifz;\r\nزينب علي;Hifz;0002\r\n;;";
  await openFromOffice(phone, 'ImportLearners');
  await pickImportFile(phone, file);
  await phone.tapButton('Next');
  await toggleSaturday(phone);
  await phone.tapButton('Next');
  await expect(phone.getButton('Import')).toBeDisabled();
  await phone.tapButton('Åse Møller, Row 4 · Hifz');
  await phone.tapChoice('This is the same learner');
  await confirmImport(phone);
  expect(await fetchLearnerCounts(school)).toEqual({ 'Qur’an 2': 13, Hifz: 2 });

  await phone.tapButton('Import another list');
  await pickImportFile(phone, file);
  await phone.tapButton('Next');
  await phone.tapButton('Next');

  await expect(phone.getText('There is nobody new to import.')).toBeVisible();
});

test('pasted names join a chosen class once, although the first response is lost', async ({
  phone,
  school,
}) => {
  await openFromOffice(phone, 'ImportLearners');
  await pasteImportRows(phone, 'Khan, Aisha\nAli, Omar');
  await phone.tapButton('Next');
  await phone.tapButton('No class given');
  await phone.tapChoice('Qur’an 2');
  await phone.tapButton('Next');
  await expect(phone.getText('Khan, Aisha')).toBeVisible();
  await phone.context.route(
    `${API_URL}/imports`,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await phone.tapButton('Import');
  await phone.tapButton('Try again');

  await expect(phone.getText('Your learners are in')).toBeVisible();
  expect(await fetchLearnerCounts(school)).toEqual({ 'Qur’an 2': 14 });
});

test('the admin corrects the header and a column', async ({ phone }) => {
  await openFromOffice(phone, 'ImportLearners');
  await pasteImportRows(phone, 'Who\tShoe size\nLejla Begić\tEU 33');

  await phone.tapButton('First learner');
  await phone.tapChoice('Row 2');
  await phone.tapButton('Shoe size');
  await phone.tapChoice('Not imported');
  await phone.getField('Class for these learners').fill('quran 2');
  await phone.tapButton('Next');
  await phone.tapButton('Next');

  await expect(
    phone.getButton('Lejla Begić, Row 2 · Qur’an 2, New'),
  ).toBeVisible();
});
