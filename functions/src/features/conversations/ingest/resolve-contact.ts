import type { ChannelKind } from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ChannelContact } from '../../../infrastructure/channels/inbound-event';
import { PROJECTS } from '../../../infrastructure/firestore/collections';
import { getDocumentRef } from '../../../infrastructure/firestore/references';
import type { ChannelKey } from '../../channels/channel-routes';
import { resolveCustomer } from '../../customers/resolve-customer';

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
