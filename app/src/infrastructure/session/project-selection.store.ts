import type { AppPath } from '@tafaddal/domain';
import { createUserStore } from '../storage/user-storage';

export type LandingRoute = 'Tabs' | 'AiConsent' | AppPath;

interface ProjectSelection {
  /** The project open on this device. */
  projectId: string | null;
  /** The route to show once `projectId` has loaded. */
  landingRoute: LandingRoute | null;
}

export const useProjectSelectionStore = createUserStore<ProjectSelection>('projectSelection', {
  projectId: null,
  landingRoute: null,
});

/** Makes `projectId` the current project as soon as the user's membership in it has arrived. */
export function openProject(projectId: string, landingRoute: LandingRoute = 'Tabs'): void {
  useProjectSelectionStore.setState({ projectId, landingRoute });
}
