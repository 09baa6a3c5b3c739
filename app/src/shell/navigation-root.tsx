import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { SECOND_MS } from '@tafaddal/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { addUnreadPrefix } from '@/features/alerts/services/document-title';
import { loadPhoneNumberParser } from '@/features/customers/hooks/customer-labels.hook';
import { useRevocation } from '@/infrastructure/access/revocation.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectSelectionStore, type LandingRoute } from '@/infrastructure/session/project-selection.store';
import { ProjectSessionContext } from '@/infrastructure/session/session.hook';
import { linking } from '@/navigation/linking';
import { canOpenRoute } from '@/navigation/route-access';
import type { RouteName } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import type { Theme } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { BackgroundServices } from './components/background-services';
import { ProjectSwitcherHost } from './components/project-switcher-host';
import { DEFERRED_QUERY } from './deferred-query';
import { HOME_STATE, useLaunchLink } from './launch-link.hook';
import { RootStack } from './root-stack';

const PRELOAD_DELAY_MS = 3 * SECOND_MS;

function getLandingState(landingRoute: LandingRoute, isWideLayout: boolean): PartialState<NavigationState> {
  if (landingRoute === 'Tabs') return HOME_STATE;
  if (landingRoute === 'AiConsent') return { routes: [{ name: 'Tabs' }, { name: 'AiConsent' }] };
  // A phone would otherwise render the Inbox first, and then move its selection to the conversation's own screen.
  const path = isWideLayout ? landingRoute : landingRoute.replace(/^\/conversations\/(?=.)/, '/conversation/');
  return getStateFromPath(path, linking.config) ?? HOME_STATE;
}

function createNavigationTheme({ colors, colorScheme }: Theme): ReactNavigation.Theme {
  return { ...DefaultTheme, dark: colorScheme === 'dark', colors: { ...colors, notification: colors.danger } };
}

export function NavigationRoot(): ReactNode {
  const { t } = useTranslation('navigation');
  const client = useQueryClient();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef();
  const session = useContext(ProjectSessionContext);
  const projectId = useProjectSelectionStore((selection) => selection.projectId);
  const landingRoute = useProjectSelectionStore((selection) => selection.landingRoute);
  const isWideLayout = useIsWideLayout();
  const initialState = useLaunchLink((path) => getLandingState(path, isWideLayout));

  useEffect(() => {
    // Preloading lets every screen open offline later. If it fails, the first screen that needs the chunk loads it.
    const timer = setTimeout(() => {
      loadPhoneNumberParser();
      void client.prefetchQuery(DEFERRED_QUERY);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client]);

  useEffect(() => {
    if (!landingRoute || session?.project.id !== projectId) return;
    if (navigation.isReady()) navigation.resetRoot(getLandingState(landingRoute, isWideLayout));
    useProjectSelectionStore.setState({ landingRoute: null });
  }, [navigation, session, projectId, landingRoute, isWideLayout]);

  useRevocation(
    useCallback(() => {
      const routeName = navigation.isReady() && (navigation.getCurrentRoute()?.name as RouteName | undefined);
      if (session && routeName && !canOpenRoute(session, routeName)) navigation.resetRoot(HOME_STATE);
    }, [navigation, session]),
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      initialState={initialState}
      direction={useDirection()}
      theme={navigationTheme}
      documentTitle={{
        // `route` is still Tabs while the tab navigator mounts, so a tab passes its title in `options`.
        formatter: (options, route) =>
          addUnreadPrefix(
            t('documentTitle', { title: options?.title ?? t(`titles.${(route?.name ?? 'Tabs') as RouteName}`) }),
          ),
      }}
    >
      <RootStack />
      <BackgroundServices />
      {session && <ProjectSwitcherHost />}
    </NavigationContainer>
  );
}
