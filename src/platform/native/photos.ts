import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { encodeWithinLimit, fitPhotoSize } from '../../utils/photoCompression';
import type { LocalFile } from '../files';
import type { Photos } from '../photos';

const DRAFT_DIRECTORY = `${DocumentDirectoryPath}/draft-photos`;

async function describeJpeg(uri: string): Promise<LocalFile> {
  const { size } = await stat(decodeURI(uri));
  return { uri, name: 'photo.jpg', type: 'image/jpeg', size };
}

export const photos: Photos = {
  async pickPhotos(source, maxCount) {
    const {
      assets = [],
      didCancel,
      errorCode,
    } = await (source === 'camera'
      ? launchCamera({ mediaType: 'photo' })
      : launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }));
    // On iOS the library never checks the permission. A refused camera is black, and the user cancels.
    const mayBeRefused =
      didCancel && source === 'camera' && Platform.OS === 'ios';
    if (errorCode === 'permission' || mayBeRefused) {
      return { uris: [], problem: 'permission' };
    }
    if (errorCode === 'camera_unavailable') {
      return { uris: [], problem: 'unavailable' };
    }
    if (errorCode) {
      throw new Error(`The image picker failed with code ${errorCode}`);
    }
    // Android's older gallery ignores selectionLimit.
    return { uris: assets.flatMap(({ uri }) => uri ?? []).slice(0, maxCount) };
  },

  async compressPhoto(uri) {
    // Loading applies the EXIF orientation, and saving writes none of the original's metadata.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const resized = await context.resize(fitPhotoSize(original)).renderAsync();
    try {
      return await encodeWithinLimit(async compress => {
        const saved = await resized.saveAsync({
          format: SaveFormat.JPEG,
          compress,
        });
        return describeJpeg(saved.uri);
      });
    } finally {
      [context, original, resized].forEach(nativeObject =>
        nativeObject.release(),
      );
    }
  },

  async saveDraftPhoto(name, { uri }) {
    await mkdir(DRAFT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(decodeURI(uri), `${DRAFT_DIRECTORY}/${name}`);
  },

  readDraftPhoto: name =>
    describeJpeg(encodeURI(`file://${DRAFT_DIRECTORY}/${name}`)),

  async deleteDraftPhoto(name) {
    const path = `${DRAFT_DIRECTORY}/${name}`;
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
