import type { LinkingOptions } from '@react-navigation/native';
import { META_LOGIN_RETURN_PATH } from '@tafaddal/domain';
import { createURL } from 'expo-linking';
import type { StackParamList } from './routes';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/')],
  config: {
    // Puts the tabs under a deep-linked screen, so that its back button has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        path: '',
        screens: {
          Conversations: 'conversations/:conversationId?',
          Waiting: 'waiting/:conversationId?',
          Orders: 'orders/:orderId?',
          Calendar: 'calendar/:appointmentId?',
          Assistant: 'assistant',
          Analytics: 'analytics',
        },
      },
      Conversation: 'conversation/:conversationId',
      Customers: 'customers',
      Customer: 'customers/:customerId',
      Performance: 'analytics/performance',
      Settings: 'settings',
      Profile: 'settings/profile',
      BusinessSettings: 'settings/business',
      Catalog: 'settings/catalog',
      SavedReplies: 'settings/saved-replies',
      Faq: 'settings/faq',
      UnansweredQuestions: 'settings/faq/unanswered',
      Channels: { path: 'settings/channels/:channelId?', alias: [`${META_LOGIN_RETURN_PATH.slice(1)}/:loginResult`] },
      AiSettings: 'settings/ai',
      AiActivity: 'settings/ai/activity',
      Team: 'settings/team',
      Storage: 'settings/storage',
      AuditLog: 'settings/audit-log',
      AiConsent: 'ai-consent',
      Invitations: 'invitations',
      CreateProject: 'projects/new',
      NotFound: '*',
    },
  },
};
