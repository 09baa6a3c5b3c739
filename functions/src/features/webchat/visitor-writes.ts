import { CHANNEL_CAPABILITIES, LIMITS, MINUTE_MS } from '@tafaddal/domain';
import type { VisitorMessage } from '@tafaddal/webchat';
import { customerDetailsSchema, idSchema, instantSchema } from '@tafaddal/domain/schemas';
import * as z from 'zod';
import { ingestInboundEvent } from '@server/features/conversations/ingest/ingest-inbound-event';
import { fillCustomerDetails } from '@server/features/customers/fill-customer-details';
import { parseOptionalPhone } from '@server/features/customers/phone';
import type { ChannelContact } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { parseWithSchema } from '@server/infrastructure/operations/parse-input';
import { consumeRateLimit } from './consume-rate-limit';
import type { Visitor } from './visitor';

const messageSchema = z.object({ id: idSchema, text: z.string().trim().min(1).max(LIMITS.messageTextLength) });
const receiptSchema = z.object({
  deliveryState: z.enum(CHANNEL_CAPABILITIES.webchat.receipts),
  until: instantSchema.pipe(z.date().min(0)),
});

function toContact(visitor: Visitor): ChannelContact {
  return { externalId: visitor.id, phone: null, name: null };
}

/** Idempotent by the message's `id`. */
export async function receiveVisitorMessage(
  dependencies: Dependencies,
  visitor: Visitor,
  body: unknown,
): Promise<Pick<VisitorMessage, 'sentAt'>> {
  const { id, text } = parseWithSchema(messageSchema, body);
  await consumeRateLimit(dependencies, {
    name: 'webchatMessagesPerMinute',
    subject: visitor.id,
    limit: LIMITS.webchatMessagesPerMinute,
    windowMs: MINUTE_MS,
  });
  const occurredAt = dependencies.clock.now();
  await ingestInboundEvent(dependencies, visitor.channel, {
    type: 'message',
    externalId: id,
    contact: toContact(visitor),
    occurredAt,
    content: { contentType: 'text', text },
  });
  return { sentAt: occurredAt.toISOString() };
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
    contact: toContact(visitor),
    occurredAt: until,
  });
}

export async function saveVisitorDetails(
  dependencies: Dependencies,
  { projectRef, customerId }: Visitor,
  body: unknown,
): Promise<void> {
  const { name, phone } = parseWithSchema(customerDetailsSchema, body);
  const { timezone } = await requireDocument(projectRef);
  await fillCustomerDetails({ ...dependencies, projectRef }, customerId, {
    name,
    phone: parseOptionalPhone(phone, timezone),
  });
}
