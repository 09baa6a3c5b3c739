import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ScreenBoundary } from '@/navigation/components/screen-boundary';
import { useCanOpenRoute, useHasRoute } from '@/navigation/hooks/route-access.hook';
import type { RouteName } from '@/navigation/routes';
import { NoAccessScreen } from '../screens/no-access.screen';
import { NotFoundScreen } from '../screens/not-found.screen';
import { RecordNoticeHost } from './record-notice-host';
import { useStyles } from './route-guard.styles';

/** A forbidden screen is never mounted, so it starts no query. */
function RouteGuard({ routeName, children }: PropsWithChildren<{ routeName: RouteName }>): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isPermitted = useCanOpenRoute(routeName);
  const fallback = useHasRoute(routeName) ? <NoAccessScreen /> : <NotFoundScreen />;
  // The screen below a link's is mounted when the user goes back to it. A phone's back gesture reveals it earlier.
  const [isMounted, setIsMounted] = useState(isFocused || Platform.OS !== 'web');
  if (isFocused && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <View style={[styles.screen, !isFocused && styles.unfocused]}>
      <ScreenBoundary>
        {isPermitted ? children : fallback}
        {routeName !== 'Tabs' && <RecordNoticeHost />}
      </ScreenBoundary>
    </View>
  );
}

export function renderGuardedScreen({
  route,
  children,
}: PropsWithChildren<{ route: { name: RouteName } }>): ReactElement {
  return <RouteGuard routeName={route.name}>{children}</RouteGuard>;
}
