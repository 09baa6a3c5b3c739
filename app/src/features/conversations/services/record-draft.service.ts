import type { Message, RecordDraft, WithId } from '@tafaddal/domain';
import { getProjectDocument, type ProjectScope } from '@/infrastructure/firestore/collections';
import {
  collection,
  doc,
  orderBy,
  query,
  where,
  type DocumentReference,
} from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

const MESSAGE_LIMIT = 10;

export function getRecordDraftReference(
  scope: ProjectScope,
  conversationId: string,
  kind: RecordDraft['kind'],
): DocumentReference<WithId<RecordDraft>> {
  const conversation = getProjectDocument(scope, 'conversations', conversationId);
  return doc<WithId<RecordDraft>>(conversation, 'recordDrafts', kind);
}

/** The customer's messages from `firstSequence` on, newest first. */
export function getDraftMessagesQuery(
  scope: ProjectScope,
  conversationId: string,
  firstSequence: number,
): QueryDefinition<WithId<Message>> {
  const conversation = getProjectDocument(scope, 'conversations', conversationId);
  return defineQuery(collection<WithId<Message>>(conversation, 'messages'), {
    parameters: ['fromSequence', firstSequence],
    limit: MESSAGE_LIMIT,
    build: (messages) =>
      query(messages, where('inboundSequence', '>=', firstSequence), orderBy('inboundSequence', 'desc')),
  });
}
