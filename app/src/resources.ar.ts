import { alertsAr } from './features/alerts/translations/alerts.ar';
import { analyticsAr } from './features/analytics/translations/analytics.ar';
import { appointmentsAr } from './features/appointments/translations/appointments.ar';
import { assistantAr } from './features/assistant/translations/assistant.ar';
import { attachmentsAr } from './features/attachments/translations/attachments.ar';
import { authAr } from './features/auth/translations/auth.ar';
import { catalogAr } from './features/catalog/translations/catalog.ar';
import { channelsAr } from './features/channels/translations/channels.ar';
import { consentAr } from './features/consent/translations/consent.ar';
import { conversationsAr } from './features/conversations/translations/conversations.ar';
import { customersAr } from './features/customers/translations/customers.ar';
import { importsAr } from './features/imports/translations/imports.ar';
import { knowledgeAr } from './features/knowledge/translations/knowledge.ar';
import { noticesAr } from './features/notices/translations/notices.ar';
import { ordersAr } from './features/orders/translations/orders.ar';
import { projectsAr } from './features/projects/translations/projects.ar';
import { savedRepliesAr } from './features/saved-replies/translations/saved-replies.ar';
import { settingsAr } from './features/settings/translations/settings.ar';
import { setupAr } from './features/setup/translations/setup.ar';
import { teamAr } from './features/team/translations/team.ar';
import { commonAr } from './infrastructure/i18n/translations/common.ar';
import { navigationAr } from './navigation/translations/navigation.ar';
import type { en } from './resources.en';

export const ar = {
  alerts: alertsAr,
  analytics: analyticsAr,
  appointments: appointmentsAr,
  assistant: assistantAr,
  attachments: attachmentsAr,
  auth: authAr,
  catalog: catalogAr,
  channels: channelsAr,
  common: commonAr,
  consent: consentAr,
  conversations: conversationsAr,
  customers: customersAr,
  imports: importsAr,
  knowledge: knowledgeAr,
  navigation: navigationAr,
  notices: noticesAr,
  orders: ordersAr,
  projects: projectsAr,
  savedReplies: savedRepliesAr,
  settings: settingsAr,
  setup: setupAr,
  team: teamAr,
} satisfies Record<keyof typeof en, object>;
