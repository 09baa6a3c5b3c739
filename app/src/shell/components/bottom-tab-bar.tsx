import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePermittedTabs } from '@/navigation/hooks/route-access.hook';
import type { TabName } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './navigation-bars.styles';
import { NavigationItem } from './navigation-item';

interface TabBarProps {
  selectedTab: string | undefined;
  navigation: BottomTabBarProps['navigation'];
  bottomInset: number;
}

interface TabItemProps extends Pick<TabBarProps, 'navigation'> {
  tabName: TabName;
  isSelected: boolean;
}

const TabItem = memo(function TabItem({ tabName, isSelected, navigation }: TabItemProps): ReactNode {
  const openTab = (): void => navigation.navigate(tabName, undefined, { merge: !isSelected });
  return <NavigationItem routeName={tabName} isSelected={isSelected} onPress={openTab} />;
});

const BottomTabBar = memo(function BottomTabBar({ selectedTab, navigation, bottomInset }: TabBarProps): ReactNode {
  const styles = useStyles();
  const tabNames = usePermittedTabs();
  if (useIsWideLayout()) return null;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: bottomInset }]}>
      {tabNames.map((tabName) => (
        <TabItem key={tabName} tabName={tabName} isSelected={selectedTab === tabName} navigation={navigation} />
      ))}
    </View>
  );
});

export function renderBottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <BottomTabBar selectedTab={state.routeNames[state.index]} navigation={navigation} bottomInset={insets.bottom} />
  );
}
