import type { Photos } from '../../src/platform/photos';

export const browserPhotos: Photos = {};
