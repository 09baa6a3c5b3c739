import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePermittedTabs } from '@/navigation/hooks/route-access.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './navigation-bars.styles';
import { NavigationItem } from './navigation-item';

interface TabBarProps {
  selectedTab: string | undefined;
  navigation: BottomTabBarProps['navigation'];
  bottomInset: number;
}

const BottomTabBar = memo(function BottomTabBar({ selectedTab, navigation, bottomInset }: TabBarProps): ReactNode {
  const styles = useStyles();
  const tabNames = usePermittedTabs();
  if (useIsWideLayout()) return null;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: bottomInset }]}>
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
});

export function renderBottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <BottomTabBar selectedTab={state.routeNames[state.index]} navigation={navigation} bottomInset={insets.bottom} />
  );
}
