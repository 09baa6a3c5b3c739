import { HOUR_MS, LIMITS, OperationError, type Conversation, type Project } from '@tafaddal/domain';
import { randomBytes } from 'node:crypto';
import { getConversationRef } from '@server/features/conversations/conversation-ref';
import { resolveContact, type SourceChannel } from '@server/features/conversations/ingest/resolve-contact';
import type { ChannelContact } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createKeyedHash, isSameSecret } from '@server/infrastructure/hash';
import type { ChannelKey } from '@server/shared/channel-routes';
import { consumeRateLimit } from './consume-rate-limit';

const VISITOR_ID_BYTES = 16;

export interface Visitor {
  id: string;
  channel: SourceChannel;
  contact: ChannelContact;
  /** Identifies no document before the visitor's first message, and again after their erasure. */
  customerId: string;
  projectRef: DocumentRef<Project>;
  conversationRef: DocumentRef<Conversation>;
}

/** Staff can read a visitor's id, so the token adds a signature. Checking it costs no document read. */
function createToken({ settings }: Dependencies, { projectId, channelId }: ChannelKey, visitorId: string): string {
  return `${visitorId}.${createKeyedHash(settings.SIGNING_SECRET, 'webchat_visitor', projectId, channelId, visitorId)}`;
}

export async function issueVisitorToken(
  dependencies: Dependencies,
  channel: ChannelKey,
  clientIp: string,
): Promise<string> {
  await consumeRateLimit(dependencies, {
    name: 'webchatVisitorsPerHourPerIp',
    // A mobile carrier puts the customers of many businesses behind one address.
    subject: `${channel.projectId}/${channel.channelId}/${clientIp}`,
    limit: LIMITS.webchatVisitorsPerHourPerIp,
    windowMs: HOUR_MS,
  });
  return createToken(dependencies, channel, randomBytes(VISITOR_ID_BYTES).toString('hex'));
}

export async function authenticateVisitor(
  dependencies: Dependencies,
  channel: ChannelKey,
  token: string,
): Promise<Visitor> {
  const [id = ''] = token.split('.');
  if (!isSameSecret(token, createToken(dependencies, channel, id))) {
    throw new OperationError('unauthenticated', 'Bearer token is not a visitor token of this web chat');
  }
  const { db, clock } = dependencies;
  const source: SourceChannel = { ...channel, kind: 'webchat' };
  // A visitor has no verified phone number, so they are never merged into an existing customer.
  const contact = { externalId: id, phone: null, name: null };
  const { customerId, conversationKey } = await resolveContact(db, source, { contact, occurredAt: clock.now() });
  const projectRef = getDocumentRef(db, PROJECTS, channel.projectId);
  const conversationRef = getConversationRef(projectRef, { channelId: channel.channelId, customerId, conversationKey });
  return { id, channel: source, contact, customerId, projectRef, conversationRef };
}
