import { isDisplayablePhoto, type Attachment } from '@tafaddal/domain';
import { getAttachmentFileName } from './attachment-file-name';

// A blob URL has the app's origin, so a type that can contain script, such as HTML or SVG, must not keep its type.
function getBlobType(mime: string): string {
  const [essence = ''] = mime.split(';');
  return isDisplayablePhoto(essence) || /^audio\/\w+$/.test(essence) ? essence : 'application/octet-stream';
}

const objectUrls = new Set<string>();

export function writeLocalFile({ mime }: Attachment, bytes: ArrayBuffer): string {
  const uri = URL.createObjectURL(new Blob([bytes], { type: getBlobType(mime) }));
  objectUrls.add(uri);
  return uri;
}

export function deleteLocalFile(uri: string): void {
  URL.revokeObjectURL(uri);
  objectUrls.delete(uri);
}

export function deleteAllLocalFiles(): void {
  objectUrls.forEach(deleteLocalFile);
}

export async function openLocalFile(uri: string, attachment: Attachment): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: getAttachmentFileName(attachment) }).click();
}
