import { hasProvider, type Channel, type ChannelKind } from '@tafaddal/domain';
import { startOfSecond } from 'date-fns/startOfSecond';
import type { Firestore } from 'firebase-admin/firestore';
import type { ChannelAdapter, ChannelCredentials } from '@server/infrastructure/channels/channel-adapter';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { DecryptionError, decryptText, encryptText, type EncryptionSettings } from '@server/infrastructure/encryption';
import { CHANNELS, PROJECTS } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { Settings } from '@server/infrastructure/settings';

export interface ChannelKey {
  projectId: string;
  channelId: string;
}

/** Maps a provider's id to its channel, and holds its secrets. It exists only while the channel is connected. */
export interface ChannelRoute extends ChannelKey {
  kind: ChannelKind;
  /** From `encryptCredentials`. A plain object in a project of `schemaVersion` 1, and null for web chat. */
  credentials: string | ChannelCredentials | null;
  /** The credentials' `accountId`, once a verified webhook has had it as `entry.id`. */
  confirmedAccountId?: string;
  /** What Meta must present in its webhook handshake. Null for web chat and after a login. */
  verifyToken: string | null;
  tokenRenewalDueAt: Date | null;
  /** The `accountId` of `credentials`, by which account updates are routed. */
  accountId?: string;
  /** Whoever connected the channel through Meta's login. */
  metaUserId?: string;
  /** When the current credentials were stored. */
  connectedAt?: Date;
}

export interface ProviderConnection {
  adapter: ChannelAdapter;
  credentials: ChannelCredentials;
  isAccountConfirmed?: boolean;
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

/** Whether an event, such as a delayed or repeated webhook, predates the route. Meta's timestamps are whole seconds. */
export function isBeforeConnection({ connectedAt }: Pick<ChannelRoute, 'connectedAt'>, occurredAt: Date): boolean {
  return connectedAt !== undefined && occurredAt < startOfSecond(connectedAt);
}

type RouteCredentials = ChannelKey & Pick<ChannelRoute, 'credentials'>;

type CredentialSettings = EncryptionSettings & Partial<Pick<Settings, 'META_APP_ID' | 'META_APP_SECRET'>>;

function getKeyId({ projectId, channelId }: ChannelKey): string {
  return `projects/${projectId}/channels/${channelId}`;
}

export function encryptCredentials(settings: EncryptionSettings, route: RouteCredentials): string | null {
  const { credentials } = route;
  if (credentials === null || typeof credentials === 'string') return credentials;
  return encryptText(settings, getKeyId(route), JSON.stringify(credentials));
}

/** Throws `DecryptionError` if `route` was encrypted with another `ENCRYPTION_SECRET`. */
export function decryptCredentials(settings: CredentialSettings, route: RouteCredentials): ChannelCredentials | null {
  if (typeof route.credentials !== 'string') return route.credentials;
  const credentials: ChannelCredentials = JSON.parse(decryptText(settings, getKeyId(route), route.credentials));
  // The operator may have rotated the secret since the login.
  const appSecret = credentials.isFromLogin && settings.META_APP_ID && settings.META_APP_SECRET;
  return appSecret ? { ...credentials, appSecret } : credentials;
}

/** Returns null where `decryptCredentials` throws `DecryptionError`. */
export function tryDecryptCredentials(
  settings: CredentialSettings,
  route: RouteCredentials,
): ChannelCredentials | null {
  try {
    return decryptCredentials(settings, route);
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}

/** Null for web chat and for a disconnected channel, whose provider id may now belong to another project. */
export async function readProviderConnection(
  { db, settings, channelAdapters }: Pick<Dependencies, 'db' | 'settings' | 'channelAdapters'>,
  channel: Stored<Channel>,
): Promise<ProviderConnection | null> {
  if (!hasProvider(channel.kind)) return null;
  const route = await readDocument(getChannelRouteRef(db, channel));
  if (route?.projectId !== channel.projectId || route.channelId !== channel.id) return null;
  const credentials = decryptCredentials(settings, route);
  const isAccountConfirmed = route.confirmedAccountId === credentials?.accountId;
  return credentials && { adapter: channelAdapters[channel.kind], credentials, isAccountConfirmed };
}
