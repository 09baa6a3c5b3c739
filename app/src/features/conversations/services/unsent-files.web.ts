// A blob URL ends with the page, so the files of drafts and queued sends are mirrored in Cache Storage.
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import { useDraftStore } from './drafts.store';
import { useSendQueueStore } from './send-queue.store';

const CACHE_NAME = 'tafaddal.unsentPhotos';

const urisByAttachmentId = new Map<string, Promise<string>>();

/** Stores a new file, or restores one from before a reload. Resolves with a URI that is valid in this page. */
async function retainFile(attachmentId: string, uri: string): Promise<string> {
  const cache = await caches.open(CACHE_NAME);
  const storedFile = await cache.match(`/${attachmentId}`);
  if (storedFile) return URL.createObjectURL(await storedFile.blob());
  await cache.put(`/${attachmentId}`, new Response(await (await fetch(uri)).blob()));
  return uri;
}

async function releaseFile(attachmentId: string, uri: Promise<string>): Promise<void> {
  URL.revokeObjectURL(await uri);
  await (await caches.open(CACHE_NAME)).delete(`/${attachmentId}`);
}

// Cache Storage may be full, and an insecure origin has none. A file then lasts as long as the page.
function synchronizeFiles(): void {
  const messages = [...useDraftStore.getState().drafts, ...useSendQueueStore.getState().sends];
  const files = new Map(messages.flatMap((message) => message.files).map((file) => [file.attachmentId, file]));
  for (const [attachmentId, { uri }] of files) {
    if (!uri || urisByAttachmentId.has(attachmentId)) continue;
    const retainedUri = retainFile(attachmentId, uri).catch(() => uri);
    urisByAttachmentId.set(attachmentId, retainedUri);
  }
  for (const [attachmentId, uri] of urisByAttachmentId) {
    if (files.has(attachmentId)) continue;
    urisByAttachmentId.delete(attachmentId);
    releaseFile(attachmentId, uri).catch(() => undefined);
  }
}

useDraftStore.subscribe(synchronizeFiles);
useSendQueueStore.subscribe(synchronizeFiles);

export async function resolveFileUri(file: OutgoingFile): Promise<string | undefined> {
  return urisByAttachmentId.get(file.attachmentId) ?? file.uri;
}
