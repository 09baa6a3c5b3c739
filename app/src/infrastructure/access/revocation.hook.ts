import { getChannelScope, isolateText } from '@tafaddal/domain';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { getProjectKey } from '../firestore/query-definition';
import { i18n } from '../i18n/i18n';
import { useMemberships, useOptionalProject } from '../session/session.hook';
import { createUserStore } from '../storage/user-storage';
import { getCapabilities, getLostCapabilities, type MemberAccess } from './access-loss';

interface KnownAccess extends MemberAccess {
  projectName: string;
}

/** The last known access to each project opened on this device. Persisted, so a change made meanwhile is detected. */
const knownAccessStore = createUserStore<Record<string, KnownAccess>>('knownAccess', {});

/**
 * The route guards have unmounted a member's forbidden screens, so their entries are inactive; the rules recheck the
 * rest. A former member's listeners stop before the rules can deny them, so all of their entries are removed.
 */
function evictProjectData(client: QueryClient, projectId: string, isMember: boolean): void {
  const queryKey = getProjectKey(projectId);
  client.removeQueries({ queryKey, type: isMember ? 'inactive' : 'all' });
  void client.invalidateQueries({ queryKey });
}

function getRevocationMessage(previous: KnownAccess, current: MemberAccess | undefined): string | null {
  const t = i18n.getFixedT(null, 'navigation');
  const projectName = isolateText(previous.projectName);
  if (!current) return t('revocation.membership', { projectName });
  const lost = getLostCapabilities(previous, current);
  if (lost.length === 0) return null;
  const areas = lost.map((capability) => t(`capabilities.${capability}`)).join(i18n.t('listSeparator'));
  return t('revocation.capabilities', { projectName, areas });
}

/** When the user loses access in any project: deletes its cached data, says why, and calls `onRevoked`. */
export function useRevocation(onRevoked: () => void): void {
  const client = useQueryClient();
  const memberships = useMemberships();
  const project = useOptionalProject();

  useEffect(() => {
    const previousAccess = knownAccessStore.getState();
    const currentAccess: Record<string, KnownAccess> = {};
    for (const member of memberships) {
      const { projectId } = member;
      const projectName = projectId === project?.id ? project.name : previousAccess[projectId]?.projectName;
      if (!projectName) continue;
      currentAccess[projectId] = {
        projectName,
        capabilities: getCapabilities(member),
        channelIds: getChannelScope(member),
      };
    }
    knownAccessStore.setState(currentAccess, true);

    for (const [projectId, previous] of Object.entries(previousAccess)) {
      const message = getRevocationMessage(previous, currentAccess[projectId]);
      if (!message) continue;
      evictProjectData(client, projectId, projectId in currentAccess);
      showToast({ message, tone: 'warning' });
      onRevoked();
    }
  }, [client, memberships, project, onRevoked]);
}
