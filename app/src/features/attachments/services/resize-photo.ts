import { fitPhotoSize, PHOTO_QUALITY } from '@tafaddal/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Returns the URI of an upright JPEG copy that has no metadata, and so no location. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return result.uri;
}
