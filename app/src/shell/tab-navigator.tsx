import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { NotificationPrompt } from '@/features/alerts/components/notification-prompt';
import { InboxScreen } from '@/features/conversations/screens/inbox.screen';
import { WaitingScreen } from '@/features/conversations/screens/waiting.screen';
import { ProjectDeletionNotice } from '@/features/projects/components/project-deletion-notice';
import { SetupNotice } from '@/features/setup/components/setup-notice';
import { InvitationNotice } from '@/features/team/components/invitation-notice';
import { OwnershipNotice } from '@/features/team/components/ownership-notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { TabNoticesContext } from '@/navigation/components/tab-header';
import { usePermittedTabs } from '@/navigation/hooks/route-access.hook';
import { createLazyComponent } from '@/navigation/lazy-component';
import type { TabParamList } from '@/navigation/routes';
import { renderBottomTabBar } from './components/bottom-tab-bar';
import { renderGuardedScreen } from './components/route-guard';
import { withParamHistory } from './tab-history';

const Tab = createBottomTabNavigator<TabParamList>();

const OrdersScreen = createLazyComponent('OrdersScreen');
const CalendarScreen = createLazyComponent('CalendarScreen');
const AssistantScreen = createLazyComponent('AssistantScreen');
const AnalyticsScreen = createLazyComponent('AnalyticsScreen');

const TAB_NOTICES = (
  <>
    <ProjectDeletionNotice />
    <OwnershipNotice />
    <InvitationNotice />
    <NotificationPrompt />
    <SetupNotice />
  </>
);

/** Declares every tab, so that a link to a forbidden one shows "no access". The bar lists only the permitted ones. */
export function TabNavigator(): ReactNode {
  const { t } = useTranslation('navigation');
  const [homeTab] = usePermittedTabs();
  return (
    <TabNoticesContext value={TAB_NOTICES}>
      <Tab.Navigator
        initialRouteName={homeTab}
        backBehavior="fullHistory"
        UNSTABLE_router={withParamHistory}
        screenOptions={({ route }) => ({ headerShown: false, title: t(`titles.${route.name}`) })}
        screenLayout={renderGuardedScreen}
        tabBar={renderBottomTabBar}
      >
        <Tab.Screen name="Conversations" component={InboxScreen} />
        <Tab.Screen name="Waiting" component={WaitingScreen} />
        <Tab.Screen name="Orders" component={OrdersScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Assistant" component={AssistantScreen} />
        <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      </Tab.Navigator>
    </TabNoticesContext>
  );
}
