import { t } from 'i18next';

import type { ImportSheet } from '../../src/services/generated';
import { addDays } from '../../src/utils/dates';
import { expect, test } from '../support/fixtures';
import { openFromOffice } from '../support/office';
import { getToday } from '../support/server';
import {
  confirmImport,
  pasteImportRows,
  pickImportFile,
  toggleSaturday,
} from '../support/spreadsheet';

const LEARNER_LIST = `Weekend school
First name,Surname,Class,Mother’s phone,Date of birth
Adam,Nielsen,Qur'an 2,,2017-03-04
Lejla,Begić,Qur'an 2,+45 00 00 00 11,2018-06-21
Bilal,Ahmed,Tajwid,+45 00 00 00 12,2016-11-02
زينب,علي,Tajwid,+45 00 00 00 13,2017-01-15
Abdirahman Mohamed,Warsame-Sørensen,Tajwid,4.48E+11,2016-08-30
,,Tajwid,+45 00 00 00 14,
Nuh,Kaya,,+45 00 00 00 15,2019-02-09`;

test.beforeEach(({ phone, school }) => phone.signIn(school.admin));

test('importing a file', async ({ phone, capture }) => {
  await openFromOffice(phone, 'ImportLearners');
  await capture('import-file');
  await pickImportFile(phone, Buffer.alloc(5 * 1024 * 1024 + 1));
  await expect(
    phone.getText(t('importer.errors.import_file_too_large')),
  ).toBeVisible();
  await pickImportFile(phone, Buffer.from('Søren', 'latin1'));
  await expect(
    phone.getText(t('importer.errors.import_unknown_encoding')),
  ).toBeVisible();
  await capture('import-file-refused');

  await pickImportFile(phone, LEARNER_LIST);
  await expect(phone.getButton('Surname')).toBeVisible();
  await capture('import-columns');
  await phone.tapButton(t('common.next'));
  await toggleSaturday(phone);
  await capture('import-classes');
  await phone.tapButton('Tajwid');
  await capture('import-class-options');
  await phone.tapChoice(t('importer.classes.options.create'));

  await phone.tapButton(t('common.next'));
  await capture('import-review');
  await phone.tapButton('Bilal Ahmed');
  await capture('import-duplicate');
  await phone.tapChoice(t('importer.review.options.merge'));
  await phone.refuseRequests('/imports', 500, 'internal');
  await phone.tapButton(t('importer.review.submit'));
  await expect(phone.getText(t('common.sendFailed'))).toBeVisible();
  await phone.getText('Adam Nielsen').scrollIntoViewIfNeeded();
  await capture('import-failed');
  await phone.context.unrouteAll();
  await confirmImport(phone);
  await capture('import-done');
});

test('importing a workbook, and pasted rows', async ({ phone, capture }) => {
  const sheets = ['Notes', 'Hifz'].map((name): ImportSheet => ({
    name,
    className: name,
    isSkipped: name === 'Notes',
    rowNumbers: [1, 2],
    hiddenRowNumbers: [],
    firstRowIndex: 1,
    fillsClassDown: false,
    columns: [{ field: 'name', cells: ['Student', 'Lejla Begić'] }],
  }));
  await phone.context.route('**/imports/file', route =>
    route.fulfill({ json: { sheets } }),
  );
  await openFromOffice(phone, 'ImportLearners');
  await pickImportFile(phone, 'workbook');
  await expect(phone.getText('Notes')).toBeVisible();
  await capture('import-sheets');

  await phone.tapButton(t('common.back'));
  await pasteImportRows(phone, 'Khan, Aisha\nAli, Omar');
  await phone.stallRequests('/imports/preview');
  await phone.tapButton(t('common.next'));
  await capture('import-classes-loading');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));
  await phone.setOnline(false);
  await capture('import-paste-offline');
});

test('exporting', async ({ phone, capture }) => {
  await openFromOffice(phone, 'Export');
  await capture('export');
  await phone.tapButton(t('exporter.range.to'));
  await phone.pickDateTime(addDays(getToday(), -40));
  await phone.tapButton(t('exporter.submit'));
  await phone
    .getText(t('common.errors.ends_before_start'))
    .scrollIntoViewIfNeeded();
  await capture('export-invalid');
  await phone.tapChoice(t('exporter.kinds.learners'));
  await phone.setServerReachable(false);
  await phone.tapButton(t('exporter.submit'));
  await expect(phone.getText(t('exporter.failed'))).toBeVisible();
  await capture('export-failed');
});
