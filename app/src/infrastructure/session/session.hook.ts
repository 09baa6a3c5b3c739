import { hasAccess, type Member, type Project, type ProjectAccess, type User, type WithId } from '@tafaddal/domain';
import { createContext, useContext, useMemo } from 'react';
import { useFirebase } from '../dependencies';
import type { ProjectScope } from '../firestore/collections';
import { useRequiredContext } from '../required-context.hook';

export interface UserSession {
  user: WithId<User>;
  memberships: WithId<Member>[];
}

export interface ProjectSession {
  project: WithId<Project>;
  member: WithId<Member>;
}

export const UserSessionContext = createContext<UserSession | null>(null);
export const ProjectSessionContext = createContext<ProjectSession | null>(null);

export function useCurrentUser(): WithId<User> {
  return useRequiredContext(UserSessionContext, 'UserSessionContext').user;
}

/** The user's member documents, one per project. */
export function useMemberships(): WithId<Member>[] {
  return useRequiredContext(UserSessionContext, 'UserSessionContext').memberships;
}

export function useProject(): WithId<Project> {
  return useRequiredContext(ProjectSessionContext, 'ProjectSessionContext').project;
}

/** For screens that also open before the user has a project. */
export function useOptionalProject(): WithId<Project> | null {
  return useContext(ProjectSessionContext)?.project ?? null;
}

/** The user's member document in the current project. Its `id` is the user's id. */
export function useMember(): WithId<Member> {
  return useRequiredContext(ProjectSessionContext, 'ProjectSessionContext').member;
}

export function useHasAccess(access: ProjectAccess): boolean {
  return hasAccess(useMember(), access);
}

/** The first argument of a service's query builders. */
export function useProjectScope(): ProjectScope {
  const { firestore } = useFirebase();
  const projectId = useProject().id;
  return useMemo(() => ({ firestore, projectId }), [firestore, projectId]);
}
