// The picker's blob URL ends with the page, so the photos of drafts and queued sends are mirrored in Cache Storage.
import type { ImagePickerAsset } from 'expo-image-picker';
import { useDraftStore } from './drafts.store';
import type { LocalPhoto } from './send-queue';
import { useSendQueueStore } from './send-queue.store';

const CACHE_NAME = 'tafaddal.unsentPhotos';

const urisByAttachmentId = new Map<string, Promise<string>>();

/** Stores a new photo, or restores one from before a reload. Resolves with a URI that is valid in this page. */
async function retainPhoto({ attachmentId, uri }: LocalPhoto): Promise<string> {
  const cache = await caches.open(CACHE_NAME);
  const storedPhoto = await cache.match(`/${attachmentId}`);
  if (storedPhoto) return URL.createObjectURL(await storedPhoto.blob());
  await cache.put(`/${attachmentId}`, new Response(await (await fetch(uri)).blob()));
  return uri;
}

async function releasePhoto(attachmentId: string, uri: Promise<string>): Promise<void> {
  URL.revokeObjectURL(await uri);
  await (await caches.open(CACHE_NAME)).delete(`/${attachmentId}`);
}

// Cache Storage may be full, and an insecure origin has none. A photo then lasts as long as the page.
function synchronizePhotos(): void {
  const messages = [...useDraftStore.getState().drafts, ...useSendQueueStore.getState().sends];
  const photos = new Map(messages.flatMap((message) => message.photos).map((photo) => [photo.attachmentId, photo]));
  for (const [attachmentId, photo] of photos) {
    if (urisByAttachmentId.has(attachmentId)) continue;
    const uri = retainPhoto(photo).catch(() => photo.uri);
    urisByAttachmentId.set(attachmentId, uri);
  }
  for (const [attachmentId, uri] of urisByAttachmentId) {
    if (photos.has(attachmentId)) continue;
    urisByAttachmentId.delete(attachmentId);
    releasePhoto(attachmentId, uri).catch(() => undefined);
  }
}

useDraftStore.subscribe(synchronizePhotos);
useSendQueueStore.subscribe(synchronizePhotos);

export function getPhotoMetadata({ mimeType = '', fileSize = 0 }: ImagePickerAsset): Pick<Blob, 'type' | 'size'> {
  return { type: mimeType, size: fileSize };
}

export async function resolvePhotoUri(photo: LocalPhoto): Promise<string> {
  return urisByAttachmentId.get(photo.attachmentId) ?? photo.uri;
}
