import * as v from 'valibot';

import { MAX_RESOURCE_BYTES } from '../constants/uploadLimits';
import { describeErrorCode } from '../i18n/errorMessages';
import type { Platform } from '../platform';
import type { LocalFile } from '../platform/files';
import type { ResourceKind } from './generated';
import { vResourceUpdate, vResourceUrl } from './generated/valibot.gen';

const SCHEME_PATTERN = /^[a-z]+:/i;
const RASTER_TYPE_PATTERN = /^image\/(?!svg)/;

/** Adds https:// to an address typed without a scheme, and lowers the case of one that has it. */
export function normalizeUrl(text: string): string {
  const url = text.trim();
  return SCHEME_PATTERN.test(url)
    ? url.replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
    : `https://${url}`;
}

/** Returns the editor's schema. `requiredKind` is undefined where only the title and topic change. */
export function buildResourceSchema(requiredKind: ResourceKind | undefined) {
  return v.object({
    ...vResourceUpdate.entries,
    file: v.pipe(
      v.custom<LocalFile | null>(
        file => requiredKind !== 'file' || file !== null,
        () => describeErrorCode('file_not_chosen'),
      ),
      v.check(
        file => !file || file.size <= MAX_RESOURCE_BYTES,
        () => describeErrorCode('resource_too_large'),
      ),
    ),
    url: v.pipe(
      v.string(),
      v.transform(normalizeUrl),
      v.check(
        url => requiredKind !== 'link' || v.is(vResourceUrl, url),
        () => describeErrorCode('invalid_web_address'),
      ),
    ),
  });
}

export type ResourceValues = v.InferOutput<
  ReturnType<typeof buildResourceSchema>
>;

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

/** Opens the document picker, and compresses a photo to the photo limits. */
export async function pickResourceFile({
  files,
  photos,
}: Pick<Platform, 'files' | 'photos'>): Promise<LocalFile | undefined> {
  const file = await files.pickDocument();
  if (!file || !RASTER_TYPE_PATTERN.test(file.type)) {
    return file;
  }
  return {
    ...(await photos.compressPhoto(file.uri)),
    name: `${removeExtension(file.name)}.jpg`,
  };
}
