import type { Member, Project, WithId } from '@tafaddal/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFirebase } from '../dependencies';
import { getDocumentKey, useLiveDocument } from '../firestore/live-query.hook';
import { useProjectWording } from '../i18n/wording.store';
import { useIsOnline } from '../network/online.hook';
import { useUpdateProfile } from './account.hook';
import { useProjectSelectionStore } from './project-selection.store';
import { SessionFallback } from './session-fallback';
import { ProjectSessionContext, useCurrentUser, useMemberships } from './session.hook';
import { getProjectReference } from './session.service';
import { StaffNamesProvider } from './staff-names-provider';

/** Offline, only a cached project can open. */
function useAvailableProjectIds(): string[] {
  const { firestore } = useFirebase();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const projectIds = useMemberships().map((member) => member.projectId);
  const cachedIds = projectIds.filter((projectId) =>
    client.getQueryData(getDocumentKey(getProjectReference({ firestore, projectId }))),
  );
  return isOnline || cachedIds.length === 0 ? projectIds : cachedIds;
}

function useSelectedProjectId(shownProjectId: string | undefined): string | undefined {
  const { lastProjectId } = useCurrentUser();
  const projectIds = useAvailableProjectIds();
  const storedProjectId = useProjectSelectionStore((selection) => selection.projectId);
  const { mutate: updateProfile } = useUpdateProfile();
  const projectId =
    [storedProjectId, shownProjectId, lastProjectId].find((id) => id && projectIds.includes(id)) ?? projectIds[0];

  const rememberProject = useEffectEvent((id: string) => {
    // Storing the selection keeps this device on its project when another device changes lastProjectId.
    if (!useProjectSelectionStore.getState().landingRoute) useProjectSelectionStore.setState({ projectId: id });
    if (id !== lastProjectId) updateProfile({ lastProjectId: id });
  });
  useEffect(() => {
    if (projectId) rememberProject(projectId);
  }, [projectId]);

  return projectId;
}

interface ProjectSessionProviderProps {
  /** Called when a project starts to load, so that its first screen's data can load at the same time. */
  onProjectLoading: (member: WithId<Member>) => void;
}

/** Provides the current project and member, or null for a user who has no project. */
export function ProjectSessionProvider({
  onProjectLoading,
  children,
}: PropsWithChildren<ProjectSessionProviderProps>): ReactNode {
  const { firestore } = useFirebase();
  // The previous value stays while the next project loads, so the navigator is not remounted.
  const [project, setProject] = useState<WithId<Project> | null>();
  const projectId = useSelectedProjectId(project?.id);
  const projectQuery = useLiveDocument(projectId ? getProjectReference({ firestore, projectId }) : null);
  const memberships = useMemberships();

  const reportLoading = useEffectEvent(() => {
    const selectedMember = memberships.find((membership) => membership.projectId === projectId);
    if (selectedMember && projectQuery.isPending) onProjectLoading(selectedMember);
  });
  useEffect(() => reportLoading(), [projectId]);

  const loadedProject = projectId ? projectQuery.data : null;
  if (loadedProject !== undefined && loadedProject !== project) setProject(loadedProject);

  const member = memberships.find((membership) => membership.projectId === project?.id);
  const session = useMemo(() => (project && member ? { project, member } : null), [project, member]);
  useProjectWording(project?.type);

  if (!session && project !== null) return <SessionFallback query={projectQuery} />;
  return (
    <ProjectSessionContext value={session}>
      <StaffNamesProvider>{children}</StaffNamesProvider>
    </ProjectSessionContext>
  );
}
