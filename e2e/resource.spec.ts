import { readFile } from 'node:fs/promises';

import { listResources } from '../src/services/generated';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  createPdf,
  downloadUrl,
  drawCameraPhoto,
  expectNormalizedPhoto,
} from './support/media';
import type { Phone } from './support/Phone';
import type { Member } from './support/server';
import { actAs } from './support/server';

const firstFile = createPdf('Chart.pdf');

async function waitForOpenedUrl({ page }: Phone): Promise<string> {
  const url = await page.waitForFunction(() =>
    localStorage.getItem('device.openedUrl'),
  );
  return String(await url.jsonValue());
}

async function addFile(phone: Phone, file: typeof firstFile) {
  await phone.tapButton('Add file');
  await chooseFile(phone, 'Choose a file', file);
  await expect(phone.getText(file.name)).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getText('Shared with the class')).toBeVisible();
}

test.beforeEach(async ({ phone, school }) => {
  await phone.signIn(school.teacher);
  await phone.openClassTab('Qur’an 2', 'Resources');
});

test('acceptance 11: a new upload shows v2, and v1 is listed under history and opens', async ({
  phone,
}) => {
  await addFile(phone, firstFile);
  await phone.tapButton('Chart');
  await expect(phone.getText('v1')).toBeVisible();

  await phone.tapButton('New version');
  await chooseFile(phone, 'Choose a file', createPdf('Revised.pdf'));
  await expect(phone.getText('Revised.pdf')).toBeVisible();
  await phone.tapButton('Save');

  await expect(phone.getText('v2')).toBeVisible();
  await expect(phone.getText('History')).toBeVisible();
  await expect(phone.getButton(firstFile.name)).toContainText('v1');
  await phone.tapButton(firstFile.name);
  expect(await downloadUrl(await waitForOpenedUrl(phone))).toEqual(
    firstFile.buffer,
  );
});

test('a photo added as a resource is stored within the photo limits', async ({
  phone,
  school,
}) => {
  await addFile(phone, await drawCameraPhoto(phone.page));

  const { data } = await listResources({
    ...actAs(school.learner),
    path: { classId: school.classId },
  });
  await expectNormalizedPhoto(
    phone.page,
    school.learner,
    data.items[0]!.current.file!.key,
  );
});

async function openResourceAsLearner(
  phone: Phone,
  learner: Member,
  title: string,
) {
  await expect(phone.getButton(title)).toBeVisible();
  await phone.tapButton('Back');
  await phone.signOut();
  await phone.signIn(learner);
  await phone.openClassTab('Qur’an 2', 'Resources');
  await phone.tapButton(title);
}

test('a learner shares a file', async ({ phone, school }) => {
  await addFile(phone, firstFile);
  await openResourceAsLearner(phone, school.learner, 'Chart');
  const download = phone.page.waitForEvent('download');

  await phone.tapButton('Share');

  expect(await readFile(await (await download).path())).toEqual(
    firstFile.buffer,
  );
});

test('a learner opens a link', async ({ phone, school }) => {
  await phone.tapButton('Add link');
  await phone.getField('Web address').fill('example.org/tajwid');
  await phone.getField('Title').fill('Listen');
  await phone.tapButton('Save');
  await openResourceAsLearner(phone, school.learner, 'Listen');

  await phone.tapButton('Open');

  expect(await waitForOpenedUrl(phone)).toBe('https://example.org/tajwid');
});
