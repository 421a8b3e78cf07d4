import type { LocalFile } from './files';

export type PhotoSource = 'camera' | 'library';

/** `permission` means that the camera was refused, or may have been where the phone does not say. */
export type CameraProblem = 'permission' | 'unavailable';

interface PhotoSelection {
  /** Empty if the user cancels. */
  uris: string[];
  problem?: CameraProblem;
}

export interface Photos {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoSelection>;
  /** Replaces a picker's copy with an upright one within the upload limits. Rejects if `uri` is not an image. */
  compressPhoto(uri: string): Promise<LocalFile>;
  /** Keeps `photo` across restarts. A draft stores `name`, because iOS moves the app's directory on update. */
  saveDraftPhoto(name: string, photo: LocalFile): Promise<void>;
  readDraftPhoto(name: string): Promise<LocalFile>;
  /** A missing photo is not an error. */
  deleteDraftPhoto(name: string): Promise<void>;
}
