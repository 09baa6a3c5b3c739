import { alertsFeature } from './features/alerts/feature';
import { analyticsFeature } from './features/analytics/feature';
import { appointmentsFeature } from './features/appointments/feature';
import { assistantFeature } from './features/assistant/feature';
import { attachmentsFeature } from './features/attachments/feature';
import { authFeature } from './features/auth/feature';
import { autoReplyFeature } from './features/auto-reply/feature';
import { catalogFeature } from './features/catalog/feature';
import { channelsFeature } from './features/channels/feature';
import { consentFeature } from './features/consent/feature';
import { conversationsFeature } from './features/conversations/feature';
import { customersFeature } from './features/customers/feature';
import { deploymentFeature } from './features/deployment/feature';
import { erasureFeature } from './features/erasure/feature';
import { importsFeature } from './features/imports/feature';
import { knowledgeFeature } from './features/knowledge/feature';
import { lifecycleFeature } from './features/lifecycle/feature';
import { linkPreviewsFeature } from './features/link-previews/feature';
import { metaWebhookFeature } from './features/meta-webhook/feature';
import { noticesFeature } from './features/notices/feature';
import { ordersFeature } from './features/orders/feature';
import { projectsFeature } from './features/projects/feature';
import { savedRepliesFeature } from './features/saved-replies/feature';
import { teamFeature } from './features/team/feature';
import { webchatFeature } from './features/webchat/feature';
import type { Feature } from './infrastructure/feature';
import { runDueTasks } from './infrastructure/tasks/run-task';

const FEATURES: Feature[] = [
  alertsFeature,
  analyticsFeature,
  appointmentsFeature,
  assistantFeature,
  attachmentsFeature,
  authFeature,
  autoReplyFeature,
  catalogFeature,
  channelsFeature,
  consentFeature,
  conversationsFeature,
  customersFeature,
  deploymentFeature,
  erasureFeature,
  importsFeature,
  knowledgeFeature,
  lifecycleFeature,
  linkPreviewsFeature,
  metaWebhookFeature,
  noticesFeature,
  ordersFeature,
  projectsFeature,
  savedRepliesFeature,
  teamFeature,
  webchatFeature,
];

const tasks = FEATURES.flatMap((feature) => feature.tasks ?? []);

export const HANDLERS: Required<Feature> = {
  operations: FEATURES.flatMap((feature) => feature.operations ?? []),
  endpoints: FEATURES.flatMap((feature) => feature.endpoints ?? []),
  updateTriggers: FEATURES.flatMap((feature) => feature.updateTriggers ?? []),
  tasks,
  jobs: [
    ...FEATURES.flatMap((feature) => feature.jobs ?? []),
    { name: 'runDueTasks', schedule: 'every 1 minutes', run: (dependencies) => runDueTasks(dependencies, tasks) },
  ],
};
