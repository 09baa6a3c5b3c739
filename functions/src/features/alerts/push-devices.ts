import { HOUR_MS, LIMITS, OperationError } from '@tafaddal/domain';
import {
  defineMutation,
  defineMutationWithEffect,
  defineProcedure,
} from '@server/infrastructure/operations/define-operation';
import { getPushSubscriptionRef, readPushSubscriptions } from '@server/infrastructure/push/push-subscriptions';
import { checkRateLimit } from '@server/infrastructure/rate-limit';
import { getTestNotificationText } from './alert-texts';
import { sendPush } from './send-push';

export const getPushPublicKey = defineProcedure('getPushPublicKey', async ({ pushGateway }) => ({
  publicKey: pushGateway?.publicKey ?? null,
}));

export const savePushSubscription = defineMutation('savePushSubscription', async (context) => {
  const { db, transaction, pushGateway, user, input, now } = context;
  const endpoint = new URL(input.endpoint);
  if (!pushGateway?.isAllowedEndpoint(endpoint)) {
    throw new OperationError('push_service_unsupported', `This deployment does not push to origin=${endpoint.origin}`);
  }
  const ref = getPushSubscriptionRef(db, input.endpoint);
  const evictedSubscriptions = (await readPushSubscriptions(db, user.id, transaction))
    .filter(({ id }) => id !== ref.id)
    .sort((first, second) => second.savedAt.getTime() - first.savedAt.getTime())
    .slice(LIMITS.pushDevicesPerUser - 1);
  for (const subscription of evictedSubscriptions) transaction.delete(subscription.ref);
  transaction.set(ref, { ...input, userId: user.id, savedAt: now });
});

export const deletePushSubscription = defineProcedure('deletePushSubscription', async ({ db, input }) => {
  await getPushSubscriptionRef(db, input.endpoint).delete();
});

export const sendTestNotification = defineMutationWithEffect(
  'sendTestNotification',
  async (context) => {
    const countUse = await checkRateLimit(context, {
      name: 'testNotifications',
      subject: context.user.id,
      limit: LIMITS.testNotificationsPerHour,
      windowMs: HOUR_MS,
    });
    countUse();
    return context.user;
  },
  async (dependencies, { id, locale }) => {
    const isSent = await sendPush(dependencies, id, { ...getTestNotificationText(locale), priority: 'normal' });
    if (!isSent) throw new OperationError('push_unavailable', `No device of userId=${id} was reached`);
  },
);
