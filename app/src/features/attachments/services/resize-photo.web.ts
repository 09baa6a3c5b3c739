import { fitPhotoSize, PHOTO_BACKDROP, PHOTO_QUALITY } from '@tafaddal/domain';
import type { PhotoFile } from './outgoing-file';

export async function resizePhoto({ uri }: PhotoFile): Promise<PhotoFile> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  URL.revokeObjectURL(uri);
  const { width, height } = fitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`cannot create a canvas of width=${width} and height=${height}`);
  Object.assign(context, { fillStyle: PHOTO_BACKDROP, imageSmoothingQuality: 'high' }).fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return { uri: URL.createObjectURL(blob), mime: blob.type };
}
