import { alertsAr } from './features/alerts/translations/alerts.ar';
import { alertsEn } from './features/alerts/translations/alerts.en';
import { analyticsAr } from './features/analytics/translations/analytics.ar';
import { analyticsEn } from './features/analytics/translations/analytics.en';
import { appointmentsAr } from './features/appointments/translations/appointments.ar';
import { appointmentsEn } from './features/appointments/translations/appointments.en';
import { assistantAr } from './features/assistant/translations/assistant.ar';
import { assistantEn } from './features/assistant/translations/assistant.en';
import { attachmentsAr } from './features/attachments/translations/attachments.ar';
import { attachmentsEn } from './features/attachments/translations/attachments.en';
import { authAr } from './features/auth/translations/auth.ar';
import { authEn } from './features/auth/translations/auth.en';
import { catalogAr } from './features/catalog/translations/catalog.ar';
import { catalogEn } from './features/catalog/translations/catalog.en';
import { channelsAr } from './features/channels/translations/channels.ar';
import { channelsEn } from './features/channels/translations/channels.en';
import { consentAr } from './features/consent/translations/consent.ar';
import { consentEn } from './features/consent/translations/consent.en';
import { conversationsAr } from './features/conversations/translations/conversations.ar';
import { conversationsEn } from './features/conversations/translations/conversations.en';
import { customersAr } from './features/customers/translations/customers.ar';
import { customersEn } from './features/customers/translations/customers.en';
import { importsAr } from './features/imports/translations/imports.ar';
import { importsEn } from './features/imports/translations/imports.en';
import { knowledgeAr } from './features/knowledge/translations/knowledge.ar';
import { knowledgeEn } from './features/knowledge/translations/knowledge.en';
import { noticesAr } from './features/notices/translations/notices.ar';
import { noticesEn } from './features/notices/translations/notices.en';
import { ordersAr } from './features/orders/translations/orders.ar';
import { ordersEn } from './features/orders/translations/orders.en';
import { projectsAr } from './features/projects/translations/projects.ar';
import { projectsEn } from './features/projects/translations/projects.en';
import { savedRepliesAr } from './features/saved-replies/translations/saved-replies.ar';
import { savedRepliesEn } from './features/saved-replies/translations/saved-replies.en';
import { settingsAr } from './features/settings/translations/settings.ar';
import { settingsEn } from './features/settings/translations/settings.en';
import { setupAr } from './features/setup/translations/setup.ar';
import { setupEn } from './features/setup/translations/setup.en';
import { teamAr } from './features/team/translations/team.ar';
import { teamEn } from './features/team/translations/team.en';
import { commonAr } from './infrastructure/i18n/translations/common.ar';
import { commonEn } from './infrastructure/i18n/translations/common.en';
import { navigationAr } from './navigation/translations/navigation.ar';
import { navigationEn } from './navigation/translations/navigation.en';

const en = {
  alerts: alertsEn,
  analytics: analyticsEn,
  appointments: appointmentsEn,
  assistant: assistantEn,
  attachments: attachmentsEn,
  auth: authEn,
  catalog: catalogEn,
  channels: channelsEn,
  common: commonEn,
  consent: consentEn,
  conversations: conversationsEn,
  customers: customersEn,
  imports: importsEn,
  knowledge: knowledgeEn,
  navigation: navigationEn,
  notices: noticesEn,
  orders: ordersEn,
  projects: projectsEn,
  savedReplies: savedRepliesEn,
  settings: settingsEn,
  setup: setupEn,
  team: teamEn,
};

const ar = {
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

/** One namespace per feature. The English texts define the keys; see translation-types.ts. */
export const resources = { ar, en };
