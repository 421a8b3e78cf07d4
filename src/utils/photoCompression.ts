import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_EDGE_PIXELS,
} from '../constants/uploadLimits';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

interface Size {
  width: number;
  height: number;
}

/** Returns `size` scaled down to the limit of the long edge. It never scales up. */
export function fitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the result of `encodeJpeg` at the highest quality that is within the size limit. */
export async function encodeWithinLimit<Encoded extends { size: number }>(
  encodeJpeg: (quality: number) => Promise<Encoded>,
): Promise<Encoded> {
  for (const quality of JPEG_QUALITIES) {
    const encoded = await encodeJpeg(quality);
    if (encoded.size <= MAX_PHOTO_BYTES) {
      return encoded;
    }
  }
  throw new Error(
    `The photo exceeds ${MAX_PHOTO_BYTES} bytes at every quality`,
  );
}
