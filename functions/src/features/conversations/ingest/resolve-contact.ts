import type { ChannelKind } from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { resolveCustomer, type ResolvedCustomer } from '@server/features/customers/resolve-customer';
import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ChannelKey } from '@server/shared/channel-routes';
import { getConversationRef } from '../conversation-ref';

export interface SourceChannel extends ChannelKey {
  kind: ChannelKind;
}

export function resolveContact(
  db: Firestore,
  { projectId, channelId, kind }: SourceChannel,
  { contact, occurredAt }: Pick<InboundEvent, 'contact' | 'occurredAt'>,
  transaction?: Transaction,
): Promise<ResolvedCustomer> {
  const projectRef = getDocumentRef(db, PROJECTS, projectId);
  return resolveCustomer(
    {
      projectRef,
      transaction,
      getConversationRef: (holder) => getConversationRef(projectRef, { ...holder, channelId }),
    },
    { ...contact, channelId, channelKind: kind, occurredAt },
  );
}
