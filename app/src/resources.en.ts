import { alertsEn } from './features/alerts/translations/alerts.en';
import { analyticsEn } from './features/analytics/translations/analytics.en';
import { appointmentsEn } from './features/appointments/translations/appointments.en';
import { assistantEn } from './features/assistant/translations/assistant.en';
import { attachmentsEn } from './features/attachments/translations/attachments.en';
import { authEn } from './features/auth/translations/auth.en';
import { catalogEn } from './features/catalog/translations/catalog.en';
import { channelsEn } from './features/channels/translations/channels.en';
import { consentEn } from './features/consent/translations/consent.en';
import { conversationsEn } from './features/conversations/translations/conversations.en';
import { customersEn } from './features/customers/translations/customers.en';
import { importsEn } from './features/imports/translations/imports.en';
import { knowledgeEn } from './features/knowledge/translations/knowledge.en';
import { noticesEn } from './features/notices/translations/notices.en';
import { ordersEn } from './features/orders/translations/orders.en';
import { projectsEn } from './features/projects/translations/projects.en';
import { savedRepliesEn } from './features/saved-replies/translations/saved-replies.en';
import { settingsEn } from './features/settings/translations/settings.en';
import { setupEn } from './features/setup/translations/setup.en';
import { teamEn } from './features/team/translations/team.en';
import { commonEn } from './infrastructure/i18n/translations/common.en';
import { navigationEn } from './navigation/translations/navigation.en';

/** A separate chunk on the web, so no translation file may import a value from these. */
export const en = {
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
