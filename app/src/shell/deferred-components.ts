// Everything that the Inbox does not need for its first paint. It is one chunk because Expo moves any module that two
// lazy chunks share, such as formik or reanimated, into the first load. Only deferred-query.ts imports this file.
export { AnalyticsScreen } from '@/features/analytics/screens/analytics.screen';
export { PerformanceScreen } from '@/features/analytics/screens/performance.screen';
export { AppointmentSheet } from '@/features/appointments/components/appointment-sheet';
export { CalendarScreen } from '@/features/appointments/screens/calendar.screen';
export { AssistantScreen } from '@/features/assistant/screens/assistant.screen';
export { AccountDeletionScreen } from '@/features/auth/screens/account-deletion.screen';
export { DisplayNameScreen } from '@/features/auth/screens/display-name.screen';
export { SignInScreen } from '@/features/auth/screens/sign-in.screen';
export { ChannelsScreen } from '@/features/channels/screens/channels.screen';
export { AiActivityScreen } from '@/features/consent/screens/ai-activity.screen';
export { AiConsentScreen } from '@/features/consent/screens/ai-consent.screen';
export { AiSettingsScreen } from '@/features/consent/screens/ai-settings.screen';
export { MessageAttachment } from '@/features/conversations/components/attachments/message-attachment';
export { TemplateSheet } from '@/features/conversations/components/composer/template-sheet';
export { CustomerDetails } from '@/features/conversations/components/customer-details';
export { FaqScreen } from '@/features/knowledge/screens/faq.screen';
export { OrderSheet } from '@/features/orders/components/order-sheet';
export { OrdersScreen } from '@/features/orders/screens/orders.screen';
export { ProjectSwitcher } from '@/features/projects/components/project-switcher';
export { BusinessSettingsScreen } from '@/features/projects/screens/business-settings.screen';
export { CreateProjectScreen } from '@/features/projects/screens/create-project.screen';
export { ProfileScreen } from '@/features/settings/screens/profile.screen';
export { SettingsScreen } from '@/features/settings/screens/settings.screen';
export { AuditLogScreen } from '@/features/team/screens/audit-log.screen';
export { InvitationsScreen } from '@/features/team/screens/invitations.screen';
export { TeamScreen } from '@/features/team/screens/team.screen';
