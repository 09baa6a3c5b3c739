import { THUMBNAIL_URI_PREFIX } from '@tafaddal/domain';

/** Three times the 56 points at which the app shows it. */
const SIDE_PIXELS = 168;
/** Bounds the decoder's memory, since a small file can hold a huge image. */
const MAX_INPUT_PIXELS = 5_000_000;
const TIMEOUT_SECONDS = 5;
const INPUT_MIMES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif'];

/** Returns a square JPEG as a data URI. Rejects if `bytes` is not a valid image of one of `INPUT_MIMES`. */
export async function createThumbnail(bytes: Buffer): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type/core');
  const mime = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (!INPUT_MIMES.includes(mime)) throw new Error(`mime=${mime} is not one of ${INPUT_MIMES.join(', ')}`);
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .timeout({ seconds: TIMEOUT_SECONDS })
    .resize(SIDE_PIXELS, SIDE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
  return THUMBNAIL_URI_PREFIX + jpeg.toString('base64');
}
