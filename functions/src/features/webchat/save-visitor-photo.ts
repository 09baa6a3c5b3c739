import { DAY_MS, LIMITS, OperationError, SENDABLE_PHOTO_MIME_TYPES } from '@tafaddal/domain';
import { saveUpload } from '@server/features/attachments/save-upload';
import { sniffMime } from '@server/features/attachments/sniff-mime';
import type { InboundMedia } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { createHashedId } from '@server/infrastructure/hash';
import { checkRateLimit } from '@server/infrastructure/rate-limit';
import type { Visitor } from './visitor';

/** Idempotent for one conversation and `messageId`, which also counts once towards the quotas. */
export async function saveVisitorPhoto(
  { db, clock }: Dependencies,
  { id: visitorId, channel, projectRef, conversationRef }: Visitor,
  messageId: string,
  bytes: Buffer,
): Promise<InboundMedia> {
  if (bytes.length > LIMITS.webchatPhotoBytes) {
    throw new OperationError(
      'attachment_too_large',
      `byteCount=${bytes.length} exceeds limit=${LIMITS.webchatPhotoBytes}`,
    );
  }
  const mime = await sniffMime(bytes);
  if (!SENDABLE_PHOTO_MIME_TYPES.includes(mime)) {
    throw new OperationError('attachment_type_unsupported', `mime=${mime} is not a JPEG or PNG photo`);
  }

  // Anyone can become a new visitor, so the channel has a quota too.
  const quotas = [
    ['webchatPhotosPerDayPerVisitor', visitorId],
    ['webchatPhotosPerDayPerChannel', `${channel.projectId}/${channel.channelId}`],
  ] as const;
  const now = clock.now();
  // Before a visitor's first message each request has another `conversationRef`, so a retry must not reuse the record.
  const attachmentId = createHashedId(conversationRef.id, messageId);
  const origin = { attachmentId, conversationId: conversationRef.id, uploadedBy: null, createdAt: now };
  await saveUpload(projectRef, { ...origin, bytes, mime, fileName: null }, async (transaction) => {
    const counters = await Promise.all(
      quotas.map(([name, subject]) =>
        checkRateLimit(
          { db, transaction, now },
          { name, subject, limit: LIMITS[name], windowMs: DAY_MS, reason: 'photo_limit_reached' },
        ),
      ),
    );
    for (const countUse of counters) countUse();
  });
  return { source: attachmentId, mime, fileName: null, isUploaded: true };
}
