import type { Response } from 'express';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getAttachmentStore, type AttachmentRecord } from './attachment-store';

/** Responds with the file of `record`, which the caller has authorized. */
export async function sendAttachment(response: Response, record: Stored<AttachmentRecord>): Promise<void> {
  const request = response.req;
  // `no-cache` makes a browser ask again, and so be authorized again, before it shows its copy.
  response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${record.sha256}"` });
  if (request.fresh) return void response.status(304).end();

  const bytes = await getAttachmentStore(getParentProjectRef(record.ref)).readBytes(record);
  response.attachment(record.fileName ?? undefined).set({
    'Content-Type': record.mime,
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Accept-Ranges': 'bytes',
  });
  // The iOS media player requires range requests.
  const ranges = request.range(bytes.length);
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  if (!range) return void response.end(bytes);
  response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
  response.end(bytes.subarray(range.start, range.end + 1));
}
