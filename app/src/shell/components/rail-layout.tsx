import { getFocusedRouteNameFromRoute, useNavigation, type NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/ui/wordmark';
import { usePermittedTabs } from '@/navigation/hooks/route-access.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './navigation-bars.styles';
import { NavigationItem } from './navigation-item';

const FULL_WINDOW_ROUTES = ['CreateProject', 'Invitations', 'AiConsent'];
const TAB_SECTION_ROUTES = ['Tabs', 'Conversation', 'Customers', 'Customer', 'NotFound'];

/** Puts the navigation rail beside the root stack on a wide screen, so that it also shows with Settings. */
export function RailLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const tabNames = usePermittedTabs();
  const routeName = state.routes[state.index]?.name ?? 'Tabs';
  const hasRail = useIsWideLayout() && tabNames.length > 0 && !FULL_WINDOW_ROUTES.includes(routeName);
  const focusedTab = (state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0])) ?? tabNames[0];
  const parentItem = routeName === 'Performance' ? 'Analytics' : 'Settings';
  const selectedItem = TAB_SECTION_ROUTES.includes(routeName) ? focusedTab : parentItem;

  return (
    <View style={styles.railLayout}>
      {hasRail && (
        <SafeAreaView edges={['top', 'bottom']} role="navigation" style={styles.rail}>
          <View style={styles.wordmark}>
            <Wordmark />
          </View>
          <View role="tablist" style={styles.fill}>
            {tabNames.map((tabName) => (
              <NavigationItem
                key={tabName}
                routeName={tabName}
                isSelected={selectedItem === tabName}
                onPress={() =>
                  navigation.navigate('Tabs', { screen: tabName, merge: selectedItem !== tabName }, { pop: true })
                }
              />
            ))}
            <View style={styles.fill} />
            <NavigationItem
              routeName="Settings"
              isSelected={selectedItem === 'Settings'}
              onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
            />
          </View>
        </SafeAreaView>
      )}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}
