import type { ChannelKind } from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { resolveCustomer } from '@server/features/customers/resolve-customer';
import type { ChannelContact } from '@server/infrastructure/channels/inbound-event';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ChannelKey } from '@server/shared/channel-routes';

export interface SourceChannel extends ChannelKey {
  kind: ChannelKind;
}

export function resolveContact(
  db: Firestore,
  { projectId, channelId, kind }: SourceChannel,
  { externalId, phone, name }: ChannelContact,
  transaction?: Transaction,
): ReturnType<typeof resolveCustomer> {
  const externalIds = phone ? [externalId, phone.replace('+', '')] : [externalId];
  const profile = { channelId, channelKind: kind, externalIds, phone, name };
  return resolveCustomer(getDocumentRef(db, PROJECTS, projectId), profile, transaction);
}
