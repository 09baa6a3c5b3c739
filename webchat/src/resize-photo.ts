import { fitPhotoSize, PHOTO_BACKDROP, PHOTO_QUALITY } from '@tafaddal/domain';

/** Returns a JPEG copy in base64. It has no metadata, so the visitor's location stays on their device. */
export async function resizePhoto(file: Blob): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), fitPhotoSize(bitmap));
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = PHOTO_BACKDROP;
  context.imageSmoothingQuality = 'high';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY).replace(/^[^,]*,/, '');
}
