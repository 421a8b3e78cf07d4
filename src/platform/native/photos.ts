import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { MAX_PHOTO_BYTES } from '../../constants/uploadLimits';
import { encodeWithinLimit, fitPhotoSize } from '../../utils/photoCompression';
import type { LocalFile } from '../files';
import type { Photos } from '../photos';

const DRAFT_DIRECTORY = `${DocumentDirectoryPath}/draft-photos`;

/** The picker names its copy after the media type. */
const ALPHA_FORMAT_PATTERN = /\.(png|gif|webp)$/i;

/** The server reads the real format from the bytes, and stores a JPEG. */
async function describePhoto(uri: string): Promise<LocalFile> {
  const { size } = await stat(decodeURI(uri));
  return { uri, name: 'photo.jpg', type: 'image/jpeg', size };
}

/** A result over the size limit is only described: its file is deleted. */
async function encodePhoto(
  image: ImageRef,
  options: SaveOptions,
): Promise<LocalFile> {
  const photo = await describePhoto((await image.saveAsync(options)).uri);
  if (photo.size > MAX_PHOTO_BYTES) {
    await unlink(decodeURI(photo.uri));
  }
  return photo;
}

/** A picker's copy holds the photo's location. Outside Android's cache, `uri` is the user's own file. */
async function deletePickerCopy(uri: string): Promise<void> {
  if (
    Platform.OS === 'ios' ||
    uri.startsWith(`file://${CachesDirectoryPath}/`)
  ) {
    await unlink(decodeURI(uri));
  }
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
      // Android's JPEG encoder makes transparent pixels black. The server makes them white.
      if (ALPHA_FORMAT_PATTERN.test(uri)) {
        const png = await encodePhoto(resized, { format: SaveFormat.PNG });
        if (png.size <= MAX_PHOTO_BYTES) {
          return png;
        }
      }
      return await encodeWithinLimit(compress =>
        encodePhoto(resized, { format: SaveFormat.JPEG, compress }),
      );
    } finally {
      [context, original, resized].forEach(nativeObject =>
        nativeObject.release(),
      );
      // The system purges a copy that cannot be deleted now.
      await deletePickerCopy(uri).catch(() => undefined);
    }
  },

  async saveDraftPhoto(name, { uri }) {
    await mkdir(DRAFT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(decodeURI(uri), `${DRAFT_DIRECTORY}/${name}`);
  },

  readDraftPhoto: name =>
    describePhoto(encodeURI(`file://${DRAFT_DIRECTORY}/${name}`)),

  async deleteDraftPhoto(name) {
    const path = `${DRAFT_DIRECTORY}/${name}`;
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
