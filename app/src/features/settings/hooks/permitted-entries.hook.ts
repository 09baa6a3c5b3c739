import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { canOpenRoute } from '@/navigation/route-access';
import { SETTINGS_ENTRIES } from '../settings-entries';

export function usePermittedEntries(): (typeof SETTINGS_ENTRIES)[number][] {
  const project = useProject();
  const member = useMember();
  return SETTINGS_ENTRIES.filter(({ routeName }) => canOpenRoute({ project, member }, routeName));
}
