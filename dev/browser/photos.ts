import type { LocalFile } from '../../src/platform/files';
import type { Photos } from '../../src/platform/photos';
import {
  encodeWithinLimit,
  fitPhotoSize,
} from '../../src/utils/photoCompression';
import { chooseFiles } from './files';

const openDraftCache = () => caches.open('draft-photos');

function describeJpeg(blob: Blob): LocalFile {
  return {
    uri: URL.createObjectURL(blob),
    name: 'photo.jpg',
    type: 'image/jpeg',
    size: blob.size,
  };
}

/** The camera is a file chooser too. The localStorage key `device.isCameraRefused` refuses it. */
export const browserPhotos: Photos = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera' && localStorage.getItem('device.isCameraRefused')) {
      return { uris: [], problem: 'permission' };
    }
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: source === 'library',
    });
    return {
      uris: files.slice(0, maxCount).map(file => URL.createObjectURL(file)),
    };
  },
  async compressPhoto(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = fitPhotoSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    return describeJpeg(
      await encodeWithinLimit(quality =>
        canvas.convertToBlob({ type: 'image/jpeg', quality }),
      ),
    );
  },
  async saveDraftPhoto(name, { uri }) {
    await (await openDraftCache()).put(name, await fetch(uri));
  },
  async readDraftPhoto(name) {
    const response = await (await openDraftCache()).match(name);
    if (!response) {
      throw new Error(`No draft photo is named ${name}`);
    }
    return describeJpeg(await response.blob());
  },
  async deleteDraftPhoto(name) {
    await (await openDraftCache()).delete(name);
  },
};
