import {
  DAY_MS,
  hasProvider,
  LIMITS,
  OperationError,
  type Channel,
  type ChannelKind,
  type ChannelSetup,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { randomBytes } from 'node:crypto';
import type { AccountHealth, ChannelCredentials } from '@server/infrastructure/channels/channel-adapter';
import { hasHumanAgentApproval } from '@server/infrastructure/channels/meta-app';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { MemberRead, MemberTransaction } from '@server/infrastructure/operations/context';
import {
  encryptCredentials,
  getChannelRouteRef,
  tryDecryptCredentials,
  type ChannelRoute,
} from '@server/shared/channel-routes';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { createChannelSetup } from './channel-setup';
import { startHistoryImport } from './request-history';

/** Meta renews only a token that is more than a day old. */
const FIRST_RENEWAL_DELAY_MS = 2 * DAY_MS;

interface VerifiedChannel {
  channelId?: string;
  expectedRevision?: number | null;
  kind: ChannelKind;
  name?: string;
  /** The provider's name for the account, which is the default for `name`. */
  accountName: string | null;
  credentials: ChannelCredentials | null;
  health?: AccountHealth;
  metaUserId?: string;
  /** Undefined unless a registration was just attempted. */
  hasDerivedPin?: boolean;
}

type ChannelIdentity = Pick<VerifiedChannel, 'channelId' | 'kind' | 'credentials'>;

interface ConnectionTarget {
  channels: Stored<Channel>[];
  existingChannel: Stored<Channel> | null;
  externalId: string;
  route: Stored<ChannelRoute> | null;
}

/** Returns the channel that is being reconnected, or null if a new one may be created. */
function findExistingChannel(
  { project }: MemberRead,
  channels: Stored<Channel>[],
  { channelId, kind, credentials }: ChannelIdentity,
): Stored<Channel> | null {
  const existingChannel = channels.find(
    (channel) =>
      channel.kind === kind && (credentials ? channel.externalId === credentials.externalId : channel.id === channelId),
  );
  if (existingChannel?.connected) return existingChannel;
  if (!existingChannel && channels.some(({ id }) => id === channelId)) {
    throw new OperationError('invalid_input', `channelId=${channelId} has another kind or externalId`);
  }
  const visibleCount = channels.filter((channel) => !channel.hidden && channel !== existingChannel).length;
  if (visibleCount >= LIMITS.channelCount) {
    throw new OperationError('channel_limit_reached', `projectId=${project.id} has visibleCount=${visibleCount}`);
  }
  if (!existingChannel && channels.length >= LIMITS.storedChannelCount) {
    throw new OperationError('stored_channel_limit_reached', `projectId=${project.id} reached storedChannelCount`);
  }
  return existingChannel ?? null;
}

/** Refuses an account that another project has, or for which this project is at its channel limit. */
export async function requireConnectionTarget(
  context: MemberRead & Pick<Dependencies, 'db'>,
  identity: ChannelIdentity,
): Promise<ConnectionTarget> {
  const { db, project, transaction } = context;
  const { kind, credentials } = identity;
  const channels = await readQuery(getCollection(project.ref, CHANNELS).limit(LIMITS.storedChannelCount), transaction);
  const existingChannel = findExistingChannel(context, channels, identity);
  const externalId = credentials?.externalId ?? existingChannel?.externalId ?? randomBytes(10).toString('hex');
  const route = await readDocument(getChannelRouteRef(db, { kind, externalId }), transaction);
  if (route && route.projectId !== project.id) {
    throw new OperationError('channel_already_connected', `externalId=${externalId} is connected to another project`);
  }
  return { channels, existingChannel, externalId, route };
}

/** The numbers of one business share their account name, so a repeated one gets an ordinal. */
function createDefaultName(
  { project }: MemberTransaction,
  channels: Channel[],
  { kind, accountName }: VerifiedChannel,
): string {
  const usedNames = channels.filter((channel) => channel.kind === kind).map(({ name }) => name);
  const baseName = accountName ?? project.name;
  let name = baseName;
  for (let ordinal = 2; usedNames.includes(name); ordinal++) name = `${baseName} ${ordinal}`;
  return name;
}

/** A reconnected channel keeps its id, and so its conversations. */
export async function saveChannel(
  context: MemberTransaction & Dependencies,
  verifiedChannel: VerifiedChannel,
): Promise<ChannelSetup> {
  const { db, settings, channelAdapters, project, caller, transaction, now } = context;
  const { kind, credentials, health, metaUserId } = verifiedChannel;
  const isFromLogin = credentials?.isFromLogin ?? false;
  const { channels, existingChannel, externalId, route } = await requireConnectionTarget(context, verifiedChannel);
  const ref = existingChannel?.ref ?? getDocumentRef(project.ref, CHANNELS, verifiedChannel.channelId);
  const hasDerivedPin = isFromLogin && (verifiedChannel.hasDerivedPin ?? existingChannel?.hasDerivedPin);

  // A new token for the same Meta app leaves the webhook as it is. Reconnecting also recovers from a lost key.
  const isWebhookUnchanged =
    route !== null && tryDecryptCredentials(settings, route)?.appSecret === credentials?.appSecret;
  const name = verifiedChannel.name || (existingChannel?.name ?? createDefaultName(context, channels, verifiedChannel));
  const historyImport = isFromLogin && health?.isOnBusinessApp && startHistoryImport(context, ref.id, existingChannel);
  const channel: Channel = {
    ...reviseFields(existingChannel, { name, connected: true }, verifiedChannel.expectedRevision),
    projectId: project.id,
    kind,
    externalId,
    assistantEnabled: existingChannel?.assistantEnabled ?? false,
    lastError: health?.error ?? null,
    connectedBy: caller.userId,
    firstEventAt: isWebhookUnchanged ? (existingChannel?.firstEventAt ?? null) : null,
    createdAt: existingChannel?.createdAt ?? now,
    isFromLogin,
    hasHumanAgentApproval: credentials !== null && hasHumanAgentApproval(settings, credentials),
    lacksPaymentMethod: health?.lacksPaymentMethod ?? false,
    ...(hasDerivedPin && { hasDerivedPin }),
    ...(historyImport && { historyImport }),
  };
  const setup = createChannelSetup(settings, { ...channel, id: ref.id });
  const hasExpiringToken = !isFromLogin && hasProvider(kind) && channelAdapters[kind].renewToken !== undefined;
  transaction.set(ref, channel);
  const channelKey = { projectId: project.id, channelId: ref.id };
  transaction.set(getChannelRouteRef(db, channel), {
    ...channelKey,
    kind,
    credentials: encryptCredentials(settings, { ...channelKey, credentials }),
    verifyToken: setup.verifyToken ?? null,
    tokenRenewalDueAt: hasExpiringToken ? addMilliseconds(now, FIRST_RENEWAL_DELAY_MS) : null,
    connectedAt: now,
    ...(credentials && { accountId: credentials.accountId }),
    ...(metaUserId && { metaUserId }),
  });
  await recordAuditEvent(context, {
    type: 'channel_connected',
    actorUserId: caller.userId,
    subjectLabel: channel.name,
  });
  return setup;
}
