import type { TFunction } from 'i18next';

import { BYTES_PER_MEGABYTE } from '../../constants/uploadLimits';
import { joinDetails } from '../../i18n/formatText';
import type { ResourceVersion } from '../../services/generated';

const linkType = { name: 'link', icon: 'link-variant', tone: 'info' } as const;
const otherFileType = {
  name: 'file',
  icon: 'file-document-outline',
  tone: 'primary',
} as const;
const fileTypes = [
  {
    mimePrefix: 'application/pdf',
    name: 'pdf',
    icon: 'file-document-outline',
    tone: 'danger',
  },
  {
    mimePrefix: 'image/jpeg',
    name: 'photo',
    icon: 'image-outline',
    tone: 'success',
  },
  { mimePrefix: 'audio/', name: 'audio', icon: 'headphones', tone: 'warning' },
  {
    mimePrefix: 'video/',
    name: 'video',
    icon: 'play-circle-outline',
    tone: 'warning',
  },
] as const;

/** Returns how a file of the type `mime` is shown, or a link if `mime` is undefined. */
export function getResourceType(mime: string | undefined) {
  if (mime === undefined) {
    return linkType;
  }
  return (
    fileTypes.find(({ mimePrefix }) => mime.startsWith(mimePrefix)) ??
    otherFileType
  );
}

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('resource.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
    : t('resource.megabytes', {
        size: Math.round(sizeBytes / BYTES_PER_MEGABYTE),
      });
}

/** "PDF · 2 MB" or "Link · example.org". */
export function describeVersionContent(
  t: TFunction,
  { file, url }: ResourceVersion,
): string {
  const host = url?.split(/[/?#]/)[2];
  return joinDetails(
    t(`resource.types.${getResourceType(file?.mime).name}`),
    file ? formatFileSize(t, file.sizeBytes) : host,
  );
}
