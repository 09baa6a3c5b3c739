import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideLayout } from '../../theme/use-is-wide-layout.hook';
import { usePermittedTabs } from '../hooks/route-access.hook';
import { useStyles } from './navigation-bars.styles';
import { NavigationItem } from './navigation-item';

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const tabNames = usePermittedTabs();
  const selectedTab = state.routeNames[state.index];
  if (useIsWideLayout()) return null;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {tabNames.map((tabName) => (
        <NavigationItem
          key={tabName}
          routeName={tabName}
          isSelected={selectedTab === tabName}
          onPress={() => navigation.navigate(tabName, undefined, { merge: selectedTab !== tabName })}
        />
      ))}
    </View>
  );
}
