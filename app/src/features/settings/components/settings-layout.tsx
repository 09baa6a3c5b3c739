import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { BackButtonVisibilityContext } from '@/components/ui/screen-header';
import { Column, Row } from '@/components/ui/stack';
import { useOptionalProject } from '@/infrastructure/session/session.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { findSettingsRoute, type SettingsRouteName } from '../settings-entries';
import { useStyles } from './settings-layout.styles';
import { SettingsMenu } from './settings-menu';

/** On a wide screen, keeps the menu beside the root stack while a Settings screen is focused. */
export function SettingsLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const project = useOptionalProject();
  const route = state.routes[state.index];
  const selectedRoute = isWideLayout && project && route ? findSettingsRoute(route.name) : undefined;
  const isMenuDestination = route?.name === selectedRoute && !Object.values(route?.params ?? {}).some(Boolean);

  function selectRoute(name: SettingsRouteName): void {
    navigation.dispatch(
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), { key: name, name }] }),
    );
  }

  return (
    <Row flex align="stretch">
      {selectedRoute && (
        <View style={styles.menu}>
          <SettingsMenu selectedRoute={selectedRoute} onSelect={selectRoute} />
        </View>
      )}
      <Column flex>
        <BackButtonVisibilityContext value={!isMenuDestination}>{children}</BackButtonVisibilityContext>
      </Column>
    </Row>
  );
}
