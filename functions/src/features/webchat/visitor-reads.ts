import { findLinks, getMediaType, OperationError, SECOND_MS, type Message, type WithId } from '@tafaddal/domain';
import type { VisitorMessage, VisitorMessagePage } from '@tafaddal/webchat';
import { idSchema, instantSchema } from '@tafaddal/domain/schemas';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import * as z from 'zod';
import { getAttachmentStore, type AttachmentRecord } from '@server/features/attachments/attachment-store';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { parseWithSchema } from '@server/infrastructure/operations/parse-input';
import type { Visitor } from './visitor';

const PAGE_SIZE = 100;
/** A message's `sentAt` is taken before its transaction commits, so the cursor stays this far behind the clock. */
const COMMIT_LAG_MS = 15 * SECOND_MS;

const querySchema = z.object({ since: instantSchema.pipe(z.date().min(0)).optional(), before: idSchema.optional() });

type SentMessage = WithId<Message> & Pick<VisitorMessage, 'deliveryState'>;

/** The outbox checks consent before a message leaves `queued`. */
function isSentMessage<Candidate extends WithId<Message>>(message: Candidate): message is Candidate & SentMessage {
  return message.deliveryState !== 'queued' && message.deliveryState !== 'failed';
}

function toVisitorMessage(message: SentMessage): VisitorMessage {
  const { id, externalId, sender, text, boldLines, sentAt, deliveryState } = message;
  const files = message.attachments
    .filter(({ state }) => state === 'stored')
    .map((attachment) => ({ id: attachment.id, type: getMediaType(attachment.mime), fileName: attachment.fileName }));
  return {
    id: sender === 'customer' && externalId ? externalId : id,
    sender,
    text,
    links: findLinks(text),
    boldLines,
    photoIds: files.filter(({ type }) => type === 'image').map((file) => file.id),
    files: files.filter(({ type }) => type !== 'image'),
    quotedId: message.quotedExternalId,
    inboundSequence: message.inboundSequence ?? undefined,
    readSequence: sender === 'employee' ? message.answeredSequence : undefined,
    sentAt: sentAt.toISOString(),
    deliveryState,
  };
}

export async function listVisitorMessages(
  { clock }: Dependencies,
  visitor: Visitor,
  query: unknown,
): Promise<VisitorMessagePage> {
  const { since = new Date(0), before } = parseWithSchema(querySchema, query);
  const settledUntil = subMilliseconds(clock.now(), COMMIT_LAG_MS);
  let page = getCollection(visitor.conversationRef, MESSAGES).where('sentAt', '>=', since).orderBy('sentAt', 'desc');
  const boundary = before ? await getDocumentRef(visitor.conversationRef, MESSAGES, before).get() : null;
  if (boundary?.exists) page = page.startAfter(boundary);
  const matches = await readQuery(page.limit(PAGE_SIZE + 1));
  const messages = matches.slice(0, PAGE_SIZE);
  const queuedInstants = messages.filter(({ deliveryState }) => deliveryState === 'queued').map(({ sentAt }) => sentAt);
  return {
    messages: messages.filter(isSentMessage).map(toVisitorMessage).reverse(),
    cursor: min([settledUntil, ...queuedInstants]).toISOString(),
    olderCursor: matches.length > PAGE_SIZE ? messages.at(-1)?.id : undefined,
  };
}

export async function requireVisitorFile(
  { projectRef, conversationRef }: Visitor,
  attachmentId: string,
): Promise<Stored<AttachmentRecord>> {
  const record = await getAttachmentStore(projectRef).requireRecord(attachmentId, conversationRef.id);
  const message = record.messageId && (await readDocument(getDocumentRef(conversationRef, MESSAGES, record.messageId)));
  if (message && isSentMessage(message)) return record;
  throw new OperationError('not_found', `attachmentId=${attachmentId} belongs to no sent message`);
}
