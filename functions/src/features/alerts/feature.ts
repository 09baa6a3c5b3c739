import type { Feature } from '@server/infrastructure/feature';
import { notifyWaitAlerts } from './notify-wait-alerts';
import { rescheduleWaitAlerts } from './reschedule-wait-alerts';
import { sendWaitAlerts } from './send-wait-alerts';

export const alertsFeature: Feature = { jobs: [sendWaitAlerts], tasks: [notifyWaitAlerts, rescheduleWaitAlerts] };
