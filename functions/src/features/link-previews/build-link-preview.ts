import { findFirstLink, hasRemoteImage, HOUR_MS, type LinkPreview, type Project } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import * as logger from 'firebase-functions/logger';
import { CONVERSATIONS, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import { FetchError } from '@server/infrastructure/http/fetch-error';
import { defineTaskHandler, type TaskContext } from '@server/infrastructure/tasks/task-handler';
import { fetchLinkPreview } from './fetch-link-preview';
import { BUILD_LINK_PREVIEW } from './tasks';

const CACHE_LIFETIME_MS = HOUR_MS;

interface CachedPreview {
  preview: LinkPreview | null;
  expiresAt: Date;
}

/** Failures are cached too, so that neither a repeated link nor a repeated task fetches a page again. */
const LINK_PREVIEWS = defineCollection<CachedPreview>('linkPreviews');

export function getCachedPreviewRef(projectRef: DocumentRef<Project>, url: string): DocumentRef<CachedPreview> {
  return getDocumentRef(projectRef, LINK_PREVIEWS, createHashedId(url));
}

async function loadLinkPreview(context: TaskContext<object>, url: string): Promise<LinkPreview | null> {
  const cacheRef = getCachedPreviewRef(context.projectRef, url);
  const cached = await readDocument(cacheRef);
  if (cached && cached.expiresAt > context.clock.now() && !hasRemoteImage(cached.preview)) return cached.preview;
  const preview = await fetchLinkPreview(context, url).catch((error: unknown) => {
    // The error's message is not logged, because it may quote the page or its URL.
    if (!(error instanceof FetchError)) logger.warn('Linked page could not be parsed', { path: cacheRef.path });
    return null;
  });
  await cacheRef.set({ preview, expiresAt: addMilliseconds(context.clock.now(), CACHE_LIFETIME_MS) });
  return preview;
}

export const buildLinkPreview = defineTaskHandler(BUILD_LINK_PREVIEW, async (context) => {
  const { db, projectRef, payload } = context;
  const conversationRef = getDocumentRef(projectRef, CONVERSATIONS, payload.conversationId);
  const messageRef = getDocumentRef(conversationRef, MESSAGES, payload.messageId);
  const url = findFirstLink((await readDocument(messageRef))?.text ?? '');
  const linkPreview = url && (await loadLinkPreview(context, url));
  if (!linkPreview) return;
  await db.runTransaction(async (transaction) => {
    // The customer may have edited or deleted the message during the fetch.
    const message = await readDocument(messageRef, transaction);
    if (!message || findFirstLink(message.text) !== url) return;
    // A rebuilt preview keeps the title that the page had when it was sent.
    const title = message.linkPreview?.title ?? linkPreview.title;
    transaction.update(messageRef, { linkPreview: { ...linkPreview, title } });
  });
});
