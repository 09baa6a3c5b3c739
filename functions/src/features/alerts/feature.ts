import type { Feature } from '@server/infrastructure/feature';
import { notifyConversationChange } from './notify-conversation-change';
import { notifyWaitAlerts } from './notify-wait-alerts';
import { deletePushSubscription, getPushPublicKey, savePushSubscription, sendTestNotification } from './push-devices';
import { rescheduleWaitAlerts } from './reschedule-wait-alerts';
import { sendWaitAlerts } from './send-wait-alerts';

export const alertsFeature: Feature = {
  operations: [getPushPublicKey, savePushSubscription, deletePushSubscription, sendTestNotification],
  jobs: [sendWaitAlerts],
  tasks: [notifyConversationChange, notifyWaitAlerts, rescheduleWaitAlerts],
};
