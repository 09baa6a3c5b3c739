import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { LoadingState } from '@/components/ui/loading-state';
import { ConversationScreen } from '@/features/conversations/screens/conversation.screen';
import { SettingsLayout } from '@/features/settings/components/settings-layout';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useOptionalProject } from '@/infrastructure/session/session.hook';
import { createLazyComponent } from '@/navigation/lazy-component';
import type { StackParamList } from '@/navigation/routes';
import { RailLayout } from './components/rail-layout';
import { renderGuardedScreen } from './components/route-guard';
import { NotFoundScreen } from './screens/not-found.screen';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

const CustomersScreen = createLazyComponent('CustomersScreen');
const CustomerScreen = createLazyComponent('CustomerScreen');
const PerformanceScreen = createLazyComponent('PerformanceScreen');
const SettingsScreen = createLazyComponent('SettingsScreen');
const ProfileScreen = createLazyComponent('ProfileScreen');
const BusinessSettingsScreen = createLazyComponent('BusinessSettingsScreen');
const FaqScreen = createLazyComponent('FaqScreen');
const CatalogScreen = createLazyComponent('CatalogScreen');
const SavedRepliesScreen = createLazyComponent('SavedRepliesScreen');
const UnansweredQuestionsScreen = createLazyComponent('UnansweredQuestionsScreen');
const ChannelsScreen = createLazyComponent('ChannelsScreen');
const AiSettingsScreen = createLazyComponent('AiSettingsScreen');
const AiActivityScreen = createLazyComponent('AiActivityScreen');
const AiConsentScreen = createLazyComponent('AiConsentScreen');
const TeamScreen = createLazyComponent('TeamScreen');
const StorageScreen = createLazyComponent('StorageScreen');
const AuditLogScreen = createLazyComponent('AuditLogScreen');
const InvitationsScreen = createLazyComponent('InvitationsScreen');
const CreateProjectScreen = createLazyComponent('CreateProjectScreen');

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On the web a `card` sets display: none on the screen below, whose FlashList then mounts every row.
  presentation: Platform.select({ web: 'transparentModal', default: 'card' }),
};

export function RootStack(): ReactNode {
  const project = useOptionalProject();
  const invitationsQuery = useOperationQuery('listInvitations', {}, { enabled: !project });
  if (!project && !invitationsQuery.isFetched) return <LoadingState />;
  const onboardingRouteName = invitationsQuery.data?.invitations.length ? 'Invitations' : 'CreateProject';

  return (
    <Stack.Navigator
      initialRouteName={project ? 'Tabs' : onboardingRouteName}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderGuardedScreen}
      layout={({ state, children }) => (
        <RailLayout state={state}>
          <SettingsLayout state={state}>{children}</SettingsLayout>
        </RailLayout>
      )}
    >
      {project && (
        // A new navigationKey closes every screen of the previous project.
        <Stack.Group navigationKey={project.id}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Customers" component={CustomersScreen} />
          <Stack.Screen name="Customer" component={CustomerScreen} />
          <Stack.Screen name="Performance" component={PerformanceScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BusinessSettings" component={BusinessSettingsScreen} />
          <Stack.Screen name="Catalog" component={CatalogScreen} />
          <Stack.Screen name="SavedReplies" component={SavedRepliesScreen} />
          <Stack.Screen name="Faq" component={FaqScreen} />
          <Stack.Screen name="UnansweredQuestions" component={UnansweredQuestionsScreen} />
          <Stack.Screen name="Channels" component={ChannelsScreen} />
          <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
          <Stack.Screen name="AiActivity" component={AiActivityScreen} />
          <Stack.Screen name="AiConsent" component={AiConsentScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="CreateProject" component={CreateProjectScreen} />
      <Stack.Screen name="Invitations" component={InvitationsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} navigationKey={project?.id ?? 'none'} />
      {project && <Stack.Screen name="NotFound" component={NotFoundScreen} />}
    </Stack.Navigator>
  );
}
