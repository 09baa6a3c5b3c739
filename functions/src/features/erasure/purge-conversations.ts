import { findFirstLink, hasProvider } from '@tafaddal/domain';
import { recordErasedMessage } from '@server/features/conversations/ingest/erased-messages';
import { getCachedPreviewRef } from '@server/features/link-previews/build-link-preview';
import { CONVERSATIONS, MESSAGES } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ErasureContext } from './erasure-rule';

/** Deletes every subcollection of the subject's conversations, and the cached previews of their links. */
export async function purgeConversations({ projectRef, conversations, now }: ErasureContext): Promise<void> {
  for (const { id, channelKind } of conversations) {
    const ref = getDocumentRef(projectRef, CONVERSATIONS, id);
    await processDocuments(getCollection(ref, MESSAGES), async (message) => {
      const urls = [message.text, message.earlierText ?? ''].flatMap((text) => findFirstLink(text) ?? []);
      for (const url of urls) await getCachedPreviewRef(projectRef, url).delete();
      if (hasProvider(channelKind)) await recordErasedMessage(projectRef, message, now);
    });
    await projectRef.firestore.recursiveDelete(ref);
  }
}
