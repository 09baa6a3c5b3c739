import { CHANNEL_KINDS, findMediaRefusal, fitPhotoSize, PHOTO_QUALITY } from '@tafaddal/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { PhotoFile } from './outgoing-file';

const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

/** Android's JPEG encoder turns transparency black, and only the library's web build can draw a backdrop. */
async function encodePhoto(image: ImageRef, sourceMime: string): Promise<PhotoFile> {
  if (Platform.OS === 'android' && MIME_TYPES_WITH_ALPHA.includes(sourceMime)) {
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    const png = { mime: 'image/png', byteCount: new File(uri).size };
    if (CHANNEL_KINDS.every((kind) => !findMediaRefusal(kind, png))) return { uri, mime: png.mime };
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  return { uri, mime: 'image/jpeg' };
}

/** Returns an upright copy that has no metadata, and so no location. */
export async function resizePhoto({ uri, mime }: PhotoFile): Promise<PhotoFile> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  const photo = await encodePhoto(resized, mime);
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return photo;
}
