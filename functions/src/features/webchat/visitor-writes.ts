import { CHANNEL_CAPABILITIES, LIMITS, MINUTE_MS } from '@tafaddal/domain';
import type { VisitorMessage } from '@tafaddal/webchat';
import { customerDetailsSchema, idSchema, instantSchema } from '@tafaddal/domain/schemas';
import * as z from 'zod';
import { ingestInboundEvent } from '@server/features/conversations/ingest/ingest-inbound-event';
import { fillCustomerDetails, mergeReportedDetails } from '@server/features/customers/fill-customer-details';
import { parseOptionalPhone } from '@server/features/customers/phone';
import type { InboundContent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { createHashedId } from '@server/infrastructure/hash';
import { parseWithSchema } from '@server/infrastructure/operations/parse-input';
import { consumeRateLimit } from './consume-rate-limit';
import { saveVisitorPhoto } from './save-visitor-photo';
import type { Visitor } from './visitor';

const messageSchema = z
  .object({ id: idSchema, text: z.string().trim().max(LIMITS.messageTextLength), photoBase64: z.string().optional() })
  .refine(({ text, photoBase64 }) => text || photoBase64, { path: ['text'], error: 'is required without photoBase64' });
const receiptSchema = z.object({
  deliveryState: z.enum(CHANNEL_CAPABILITIES.webchat.receipts),
  until: instantSchema.pipe(z.date().min(0)),
});

/** Idempotent by `externalId`. Returns the time of the message. */
async function ingestVisitorMessage(
  dependencies: Dependencies,
  visitor: Visitor,
  externalId: string,
  content: InboundContent,
  photoBase64?: string,
): Promise<Date> {
  await consumeRateLimit(dependencies, {
    name: 'webchatMessagesPerMinute',
    subject: visitor.id,
    limit: LIMITS.webchatMessagesPerMinute,
    windowMs: MINUTE_MS,
  });
  const photo =
    photoBase64 && (await saveVisitorPhoto(dependencies, visitor, externalId, Buffer.from(photoBase64, 'base64')));
  const occurredAt = dependencies.clock.now();
  await ingestInboundEvent(dependencies, visitor.channel, {
    type: 'message',
    externalId,
    contact: visitor.contact,
    occurredAt,
    content: photo ? { ...content, contentType: 'image', media: [photo] } : content,
  });
  return occurredAt;
}

export async function receiveVisitorMessage(
  dependencies: Dependencies,
  visitor: Visitor,
  body: unknown,
): Promise<Pick<VisitorMessage, 'sentAt'>> {
  const { id, text, photoBase64 } = parseWithSchema(messageSchema, body);
  const sentAt = await ingestVisitorMessage(dependencies, visitor, id, { contentType: 'text', text }, photoBase64);
  return { sentAt: sentAt.toISOString() };
}

export async function receiveVisitorReceipt(
  dependencies: Dependencies,
  visitor: Visitor,
  body: unknown,
): Promise<void> {
  const { deliveryState, until } = parseWithSchema(receiptSchema, body);
  await ingestInboundEvent(dependencies, visitor.channel, {
    type: 'watermark',
    deliveryState,
    contact: visitor.contact,
    occurredAt: until,
  });
}

/** Fills the customer's empty fields. Details that differ from the saved ones reach staff as a message. */
export async function saveVisitorDetails(dependencies: Dependencies, visitor: Visitor, body: unknown): Promise<void> {
  const { projectRef, customerId } = visitor;
  const input = parseWithSchema(customerDetailsSchema, body);
  const { timezone } = await requireDocument(projectRef);
  const { name, phone } = mergeReportedDetails(null, {
    name: input.name,
    phone: parseOptionalPhone(input.phone, timezone),
  });
  const saved = await fillCustomerDetails({ ...dependencies, projectRef }, customerId, { name, phone });
  if ((!name || name === saved?.name) && (!phone || phone === saved?.phone)) return;
  const text = [name, phone].filter(Boolean).join('\n');
  await ingestVisitorMessage(dependencies, visitor, createHashedId(visitor.id, text), { contentType: 'contact', text });
}
