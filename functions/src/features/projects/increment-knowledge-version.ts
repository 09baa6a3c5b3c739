import type { ProjectTransaction } from '@server/infrastructure/operations/context';

/** Invalidates every cached copy of what the assistant answers from. */
export function incrementKnowledgeVersion({ transaction, project }: ProjectTransaction): void {
  transaction.update(project.ref, { knowledgeVersion: project.knowledgeVersion + 1 });
}
