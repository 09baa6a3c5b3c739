import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '@tafaddal/domain';

export type TabParamList = {
  Conversations: { conversationId?: string } | undefined;
  Waiting: { conversationId?: string } | undefined;
  Orders: { orderId?: string } | undefined;
  Calendar: { appointmentId?: string; date?: LocalDate; view?: 'day' | 'week' } | undefined;
  Assistant: undefined;
  Analytics: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Conversation: { conversationId: string };
  Customers: undefined;
  Customer: { customerId: string };
  Performance: undefined;
  Settings: undefined;
  Profile: undefined;
  BusinessSettings: undefined;
  Catalog: { catalogItemId?: string } | undefined;
  SavedReplies: undefined;
  Faq: { faqEntryId?: string; sheet?: 'preview' } | undefined;
  UnansweredQuestions: undefined;
  Channels: { channelId?: string; loginResult?: string } | undefined;
  AiSettings: undefined;
  AiActivity: undefined;
  AiConsent: undefined;
  Team: undefined;
  Storage: undefined;
  AuditLog: undefined;
  Invitations: undefined;
  CreateProject: undefined;
  NotFound: undefined;
};

export type TabName = keyof TabParamList;
export type RouteName = TabName | keyof StackParamList;
export type TabScreenProps<Name extends TabName> = BottomTabScreenProps<TabParamList, Name>;
export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackParamList {}
  }
}
