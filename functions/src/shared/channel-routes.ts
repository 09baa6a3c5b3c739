import { hasProvider, type Channel, type ChannelKind } from '@tafaddal/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ChannelAdapter, ChannelCredentials } from '@server/infrastructure/channels/channel-adapter';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CHANNELS, PROJECTS } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';

export interface ChannelKey {
  projectId: string;
  channelId: string;
}

/** Maps a provider's id to its channel, and holds its secrets. It exists only while the channel is connected. */
export interface ChannelRoute extends ChannelKey {
  kind: ChannelKind;
  /** Null for web chat. */
  credentials: ChannelCredentials | null;
  /** What Meta must present in its webhook handshake. Null for web chat. */
  verifyToken: string | null;
  tokenRenewalDueAt: Date | null;
}

export interface ProviderConnection {
  adapter: ChannelAdapter;
  credentials: ChannelCredentials;
}

export const CHANNEL_ROUTES = defineCollection<ChannelRoute>('channelRoutes');

export function getChannelRouteRef(
  db: Firestore,
  { kind, externalId }: Pick<Channel, 'kind' | 'externalId'>,
): DocumentRef<ChannelRoute> {
  return getDocumentRef(db, CHANNEL_ROUTES, createHashedId(kind, externalId));
}

export function getChannelRef(db: Firestore, { projectId, channelId }: ChannelKey): DocumentRef<Channel> {
  return getDocumentRef(getDocumentRef(db, PROJECTS, projectId), CHANNELS, channelId);
}

/** Null for web chat and for a disconnected channel, whose provider id may now belong to another project. */
export async function readProviderConnection(
  { db, channelAdapters }: Pick<Dependencies, 'db' | 'channelAdapters'>,
  channel: Stored<Channel>,
): Promise<ProviderConnection | null> {
  if (!hasProvider(channel.kind)) return null;
  const route = await readDocument(getChannelRouteRef(db, channel));
  if (!route?.credentials || route.projectId !== channel.projectId || route.channelId !== channel.id) return null;
  return { adapter: channelAdapters[channel.kind], credentials: route.credentials };
}
