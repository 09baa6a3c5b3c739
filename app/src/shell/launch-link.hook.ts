import type { InitialState } from '@react-navigation/native';
import { PROJECT_PARAMETER, type AppPath } from '@tafaddal/domain';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { openProject } from '@/infrastructure/session/project-selection.store';
import { useMemberships, useOptionalProject } from '@/infrastructure/session/session.hook';

export const HOME_STATE = { routes: [{ name: 'Tabs' }] };
const NOT_FOUND_STATE = { routes: [{ name: 'Tabs' }, { name: 'NotFound' }] };

// After a sign-out or a removal the browser still shows the URL of the last screen, which must not open again.
let hasHandledLaunchUrl = false;

export function readProjectLink(): { projectId: string; path: AppPath } | null {
  if (hasHandledLaunchUrl || Platform.OS !== 'web') return null;
  const projectId = new URLSearchParams(location.search).get(PROJECT_PARAMETER);
  return projectId ? { projectId, path: location.pathname as AppPath } : null;
}

/**
 * Opens a launch URL that names a project in that project, and never in another. Returns the navigator's initial
 * state, which is undefined if the navigator should resolve the URL itself.
 */
export function useLaunchLink(getPathState: (path: AppPath) => InitialState): InitialState | undefined {
  const [link] = useState(readProjectLink);
  const [isRelaunch] = useState(hasHandledLaunchUrl);
  const currentProjectId = useOptionalProject()?.id;
  const [isProjectOpen] = useState(link?.projectId === currentProjectId);
  // The cached memberships may lack the project, so this can become true later.
  const isMember = useMemberships().some(({ projectId }) => projectId === link?.projectId);

  useEffect(() => {
    hasHandledLaunchUrl = true;
    if (link && isMember && !isProjectOpen) openProject(link.projectId, link.path);
  }, [link, isMember, isProjectOpen]);

  if (link && isProjectOpen) return getPathState(link.path);
  if (link) return isMember ? HOME_STATE : NOT_FOUND_STATE;
  return isRelaunch ? HOME_STATE : undefined;
}
