import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useFirebase } from '../dependencies';
import { useLiveQuery } from '../firestore/live-query.hook';
import { useOptionalProject } from './session.hook';
import { getStaffQuery } from './session.service';

export const StaffNamesContext = createContext<ReadonlyMap<string, string>>(new Map());

/** Most list rows show a name, so they share one query observer. */
export function StaffNamesProvider({ children }: PropsWithChildren): ReactNode {
  const { firestore } = useFirebase();
  const project = useOptionalProject();
  const { data: staff } = useLiveQuery(project && getStaffQuery({ firestore, projectId: project.id }));
  const names = useMemo(() => new Map(staff?.map(({ id, displayName }) => [id, displayName])), [staff]);
  return <StaffNamesContext value={names}>{children}</StaffNamesContext>;
}
