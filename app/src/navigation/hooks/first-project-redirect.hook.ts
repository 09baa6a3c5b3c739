import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { openProject, useProjectSelectionStore } from '@/infrastructure/session/project-selection.store';
import { useOptionalProject } from '@/infrastructure/session/session.hook';

/** Leaves an onboarding screen when the user creates or joins their first project in another tab or on another device. */
export function useFirstProjectRedirect(isEnabled = true): void {
  const projectId = useOptionalProject()?.id;
  const [isOnboarding] = useState(!projectId);
  const hasLandingRoute = useProjectSelectionStore(({ landingRoute }) => landingRoute !== null);
  const shouldRedirect = useIsFocused() && isEnabled && isOnboarding && !hasLandingRoute;
  useEffect(() => {
    if (shouldRedirect && projectId) openProject(projectId);
  }, [shouldRedirect, projectId]);
}
