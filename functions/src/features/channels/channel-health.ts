import { DAY_MS, META_CHANNEL_KINDS, OperationError, type Channel } from '@tafaddal/domain';
import { hasHumanAgentApproval } from '@server/infrastructure/channels/meta-app';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { hasFieldValues } from '@server/infrastructure/firestore/revision';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import {
  CHANNEL_ROUTES,
  getChannelRef,
  readProviderConnection,
  type ProviderConnection,
} from '@server/shared/channel-routes';
import { catchRefusal, ProviderError } from '@server/infrastructure/channels/provider-error';
import { updateHistoryImport } from './request-history';
import { assertChannelConnected, requireChannel } from './require-channel';
import { throwOperationError } from './throw-operation-error';

async function readHealthFields({ adapter, credentials }: ProviderConnection): Promise<Partial<Channel>> {
  const health = await adapter.readHealth?.(credentials).catch(catchRefusal);
  if (health instanceof ProviderError) {
    return health.failureCode === 'token_expired' ? { lastError: 'token_expired' } : {};
  }
  return health ? { lastError: health.error, lacksPaymentMethod: health.lacksPaymentMethod } : {};
}

/** Stores what the provider and the settings now say about `channel`. */
async function refreshChannel(dependencies: Dependencies, channel: Stored<Channel>): Promise<void> {
  const { db, settings } = dependencies;
  const connection = await readProviderConnection(dependencies, channel);
  if (!connection) return;
  const fields = {
    ...(await readHealthFields(connection)),
    hasHumanAgentApproval: hasHumanAgentApproval(settings, connection.credentials),
  };
  // The number's status does not show these, so only a delivered reply or an account update clears them.
  const isErrorKept = channel.lastError === 'account_restricted' || channel.lastError === 'access_revoked';
  if (isErrorKept) delete fields.lastError;
  if (hasFieldValues(channel, fields)) return;
  await db.runTransaction(async (transaction) => {
    const currentChannel = await readDocument(channel.ref, transaction);
    const currentConnection = currentChannel && (await readProviderConnection(dependencies, currentChannel));
    // The channel may have failed, or been reconnected, during the request.
    if (currentChannel?.lastError !== channel.lastError) return;
    if (currentConnection?.credentials.accessToken === connection.credentials.accessToken) {
      transaction.update(channel.ref, fields);
    }
  });
}

export const checkChannel = defineProcedure('checkChannel', async (context) => {
  const channel = await requireChannel(context, context.input.channelId);
  assertChannelConnected(channel);
  await refreshChannel(context, channel).catch(throwOperationError);
});

/** Does not register a number that is registered already, or that the WhatsApp Business app uses. */
export const registerChannelNumber = defineProcedure('registerChannelNumber', async (context) => {
  const { channelId, pin } = context.input;
  const channel = await requireChannel(context, channelId);
  assertChannelConnected(channel);
  const connection = await readProviderConnection(context, channel);
  if (!connection) return;
  const fields = await readHealthFields(connection).catch(throwOperationError);
  if (fields.lastError === 'number_not_registered') {
    const result = await connection.adapter.registerNumber?.(connection.credentials, pin).catch(throwOperationError);
    if (result && result !== 'registered') {
      throw new OperationError(`channel_${result}`, `Registering channelId=${channelId} failed with result=${result}`);
    }
    fields.lastError = null;
  }
  await context.runMutation(async ({ transaction }) => transaction.set(channel.ref, fields, { merge: true }));
});

export const checkChannels: ScheduledJob = {
  name: 'checkChannels',
  schedule: 'every 24 hours',
  run(dependencies) {
    const { db, clock } = dependencies;
    return processDocuments(
      getCollection(db, CHANNEL_ROUTES).where('kind', 'in', META_CHANNEL_KINDS),
      async (route) => {
        const channel = await readDocument(getChannelRef(db, route));
        if (!channel) return;
        const { state, startedAt = clock.now() } = channel.historyImport ?? {};
        if (state === 'importing' && clock.now().getTime() - startedAt.getTime() > DAY_MS) {
          await updateHistoryImport(channel.ref, () => ({ state: 'failed' }));
        }
        await refreshChannel(dependencies, channel);
      },
    );
  },
};
