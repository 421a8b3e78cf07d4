import type { LocalFile } from '../../src/platform/files';
import type { Photos } from '../../src/platform/photos';

/** Every pick returns one photo. `draftPhotos` holds the saved copies by name. */
export function createFakePhotos() {
  const draftPhotos = new Map<string, LocalFile>();
  const photos: Photos = {
    pickPhotos: jest.fn(() =>
      Promise.resolve({ uris: ['file:///picked.jpg'] }),
    ),
    compressPhoto: jest.fn(uri =>
      Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg', size: 1 }),
    ),
    saveDraftPhoto: (name, photo) =>
      Promise.resolve(void draftPhotos.set(name, photo)),
    readDraftPhoto(name) {
      const photo = draftPhotos.get(name);
      return photo
        ? Promise.resolve(photo)
        : Promise.reject(new Error(`No draft photo is named ${name}`));
    },
    deleteDraftPhoto: name => Promise.resolve(void draftPhotos.delete(name)),
  };
  return { ...jest.mocked(photos), draftPhotos };
}
