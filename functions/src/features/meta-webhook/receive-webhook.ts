import { LIMITS, META_CHANNEL_KINDS } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { queueHistory } from '@server/features/conversations/history/queue-history';
import { ingestEventBatch } from '@server/features/conversations/ingest/ingest-event-batch';
import { isValidSignature, parseWebhookBody } from '@server/infrastructure/channels/graph/webhook-body';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { decryptCredentials, getChannelRouteRef } from '@server/shared/channel-routes';
import { applyAccountUpdates, readAccountRoutes } from './account-updates';
import { confirmAccount } from './confirm-account';

/** Meta's largest batch. It bounds the reads that an unverified body can cause. */
const MAX_ENTRY_COUNT = 1000;
const CHANNEL_CONCURRENCY = 4;

/**
 * Stores the events of each channel whose own secret verifies the body, and returns the HTTP status. It throws if
 * decrypting or storing fails, so that Meta posts the body again.
 */
export async function receiveWebhook(
  dependencies: Dependencies,
  rawBody: Buffer,
  signature: string | undefined,
): Promise<number> {
  const { db, clock, settings, channelAdapters } = dependencies;
  if (rawBody.length > LIMITS.webhookBodyBytes) return 413;
  if (!signature) return 401;
  const body = parseWebhookBody(rawBody);
  if (!body) return 400;
  if (body.entry.length > MAX_ENTRY_COUNT) return 413;

  // An unknown object or channel gets 200, because Meta cancels a subscription whose webhook keeps failing.
  const kind = META_CHANNEL_KINDS.find((candidate) => channelAdapters[candidate].webhookObject === body.object);
  if (!kind) return 200;
  const issues = new Set<string>();
  const entries = body.entry.flatMap((entry) =>
    channelAdapters[kind].parseWebhookEntry(entry, clock.now(), (issue) => issues.add(issue)),
  );
  const externalIds = [...new Set(entries.map(({ channelExternalId }) => channelExternalId))];
  const updates = body.entry.flatMap((entry) => channelAdapters[kind].parseAccountUpdates?.(entry, clock.now()) ?? []);
  if (Math.max(externalIds.length, updates.length) > MAX_ENTRY_COUNT) return 413;
  const routeRefs = externalIds.map((externalId) => getChannelRouteRef(db, { kind, externalId }));
  const accountRoutes = (await readAccountRoutes(db, updates)).filter(
    ({ id }) => !routeRefs.some((ref) => ref.id === id),
  );
  const routes = [...(await readDocuments(routeRefs)), ...accountRoutes]
    .filter((route) => route !== null)
    .map((route) => ({ ...route, credentials: decryptCredentials(settings, route) }));

  const verifiedRoutes = routes.filter(({ credentials, projectId, channelId }) => {
    const isVerified = credentials !== null && isValidSignature(rawBody, signature, credentials.appSecret);
    if (!isVerified) logger.warn('Webhook signature does not match appSecret', { projectId, channelId });
    return isVerified;
  });
  if (routes.length > 0 && verifiedRoutes.length === 0) {
    // The deployment's app stays subscribed to an account that has moved to its own app, and all projects share its webhook.
    return settings.META_APP_ID && isValidSignature(rawBody, signature, settings.META_APP_SECRET) ? 200 : 401;
  }
  if (issues.size > 0) {
    const channels = verifiedRoutes.map(({ projectId, channelId }) => ({ projectId, channelId }));
    logger.warn('Invalid webhook entry skipped', { kind, channels, issues: [...issues] });
  }

  await pMap(
    verifiedRoutes,
    async (route) => {
      const channelEntries = entries.filter((entry) => entry.channelExternalId === route.credentials?.externalId);
      await applyAccountUpdates(db, route, updates);
      for (const { history } of channelEntries) if (history) await queueHistory(dependencies, route, history);
      await ingestEventBatch(
        dependencies,
        route,
        channelEntries.flatMap(({ events }) => events),
      );
    },
    { concurrency: CHANNEL_CONCURRENCY, stopOnError: false },
  );
  await pMap(verifiedRoutes, (route) => confirmAccount(route, body.entry), { concurrency: CHANNEL_CONCURRENCY });
  return 200;
}
