import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { t } from 'i18next';

import { chooseFile } from './media';
import type { Phone } from './Phone';

export async function pickImportFile(
  phone: Phone,
  content: string | Buffer,
): Promise<void> {
  await chooseFile(phone, t('importer.file.pick'), {
    name: 'learners.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

export async function pasteImportRows(
  phone: Phone,
  text: string,
): Promise<void> {
  await phone.tapTab(t('importer.paste.tab'));
  await phone.getField(t('importer.paste.label')).fill(text);
  await phone.tapButton(t('common.next'));
  await expect(phone.getText(t('importer.columns.intro'))).toBeVisible();
}

export async function toggleSaturday(phone: Phone): Promise<void> {
  await phone.page.getByRole('checkbox').nth(5).click();
}

export async function confirmImport(phone: Phone): Promise<void> {
  await phone.tapButton(t('importer.review.submit'));
  await expect(phone.getText(t('importer.result.title'))).toBeVisible();
}

/** Submits the export form, and returns the file that the share sheet receives. */
export async function shareExport(phone: Phone) {
  const pendingDownload = phone.page.waitForEvent('download');
  await phone.tapButton(t('exporter.submit'));
  const download = await pendingDownload;
  const text = await readFile(await download.path(), 'utf8');
  // `trim` also removes the BOM.
  return {
    name: download.suggestedFilename(),
    lines: text.trim().split('\r\n'),
  };
}
