import type { Page } from '@playwright/test';
import axios from 'axios';
import { t } from 'i18next';

import { getFileUrl } from '../../src/services/generated';
import { expect } from './fixtures';
import type { Phone } from './Phone';
import { actAs, type Member } from './server';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** An APP1 segment with orientation 6 and a GPS latitude, as `factory.CameraEXIF` in the server. */
const CAMERA_EXIF_SEGMENT = Buffer.from(
  'ffe10048457869660000' +
    '4d4d002a00000008' +
    '000201120003000000010006000088250004000000010000002600000000' +
    '000100020005000000010000003800000000' +
    '0000003700000001',
  'hex',
);

export function createPdf(name: string, content = name): ChosenFile {
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(`%PDF-1.4\n${content}`),
  };
}

/** Draws a grainy, ruled page as a phone held upright stores it. At the default width it exceeds 6 MB. */
export async function drawCameraPhoto(
  page: Page,
  width = 4000,
): Promise<ChosenFile> {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      const grain = context.createImageData(size.width, 100);
      for (let index = 0; index < grain.data.length; index += 4) {
        const shade = Math.random() * 40;
        grain.data.set([255 - shade, 252 - shade, 240 - shade, 255], index);
      }
      for (let y = 0; y < size.height; y += grain.height) {
        context.putImageData(grain, 0, y);
      }
      context.fillStyle = 'lightsteelblue';
      for (let x = 0; x < size.width; x += size.width / 12) {
        context.fillRect(x, 0, size.width / 150, size.height);
      }
      return canvas.toDataURL('image/jpeg', 0.96);
    },
    { width, height: width * 0.75 },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([
      jpeg.subarray(0, 2),
      CAMERA_EXIF_SEGMENT,
      jpeg.subarray(2),
    ]),
  };
}

/** Taps the button that opens a picker, and picks `file`. */
export async function chooseFile(
  phone: Phone,
  buttonLabel: string,
  file: ChosenFile,
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonLabel);
  await (await chooser).setFiles(file);
}

export async function addPhoto(phone: Phone, file: ChosenFile): Promise<void> {
  await phone.tapButton(t('homework.photos.add'));
  await chooseFile(phone, t('homework.photos.library'), file);
}

export async function downloadUrl(url: string): Promise<Buffer> {
  return (
    await axios.get<Buffer>(url, { responseType: 'arraybuffer', proxy: false })
  ).data;
}

/** Checks the stored copy of a photo that `drawCameraPhoto` drew at its default width. */
export async function expectNormalizedPhoto(
  page: Page,
  viewer: Member,
  key: string,
): Promise<void> {
  const { url } = (await getFileUrl({ ...actAs(viewer), path: { key } })).data;
  const stored = await downloadUrl(url);
  const size = await page.evaluate(async photoUrl => {
    const { width, height } = await createImageBitmap(
      await (await fetch(photoUrl)).blob(),
    );
    return { width, height };
  }, url);
  expect(size).toEqual({ width: 1500, height: 2000 });
  expect(stored.length).toBeLessThanOrEqual(2 * 1024 * 1024);
  expect(stored.includes('Exif\0\0')).toBe(false);
}
