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
  if (useIsWideLayout()) return null;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {tabNames.map((tabName) => (
        <NavigationItem
          key={tabName}
          routeName={tabName}
          isSelected={state.routeNames[state.index] === tabName}
          onPress={() => navigation.navigate(tabName)}
        />
      ))}
    </View>
  );
}
