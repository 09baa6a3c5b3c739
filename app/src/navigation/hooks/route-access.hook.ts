import { useContext } from 'react';
import { ProjectSessionContext } from '@/infrastructure/session/session.hook';
import { canOpenRoute, getPermittedTabs, hasRoute } from '../route-access';
import type { RouteName, TabName } from '../routes';

export function useHasRoute(routeName: RouteName): boolean {
  return hasRoute(useContext(ProjectSessionContext), routeName);
}

export function useCanOpenRoute(routeName: RouteName): boolean {
  return canOpenRoute(useContext(ProjectSessionContext), routeName);
}

/** The first tab is the user's home. */
export function usePermittedTabs(): TabName[] {
  return getPermittedTabs(useContext(ProjectSessionContext));
}
