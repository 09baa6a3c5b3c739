import type { Project } from '@tafaddal/domain';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { MEMBERS, PROJECTS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { hasFieldValues } from '@server/infrastructure/firestore/revision';
import { CHANNEL_ROUTES } from '@server/shared/channel-routes';

/** Ends every member's access at once. Returns false if the deletion was cancelled since the project was read. */
function deleteMembers({ ref, ownerId, deletionScheduledAt, limits }: Stored<Project>): Promise<boolean> {
  return ref.firestore.runTransaction(async (transaction) => {
    const project = await readDocument(ref, transaction);
    if (!project || !hasFieldValues(project, { ownerId, deletionScheduledAt })) return false;
    const members = await readQuery(getCollection(ref, MEMBERS).limit(limits.members), transaction);
    for (const member of members) transaction.delete(member.ref);
    return true;
  });
}

/**
 * Deletes a project with all its data. The project document goes last: while it exists, an interrupted purge is
 * resumed, and nobody can create a project with its id and inherit the remaining documents.
 */
export async function purgeProject(project: Stored<Project>): Promise<void> {
  const db = project.ref.firestore;
  if (!(await deleteMembers(project))) return;
  const routes = getCollection(db, CHANNEL_ROUTES).where('projectId', '==', project.id);
  await processDocuments(routes, (route) => route.ref.delete());
  // Repeats, because a task that was already running can write after the first pass.
  for (;;) {
    const collections = await project.ref.listCollections();
    if (collections.length === 0) break;
    for (const collection of collections) await db.recursiveDelete(collection);
  }
  await project.ref.delete();
}

export const purgeDeletedProjects: ScheduledJob = {
  name: 'purgeDeletedProjects',
  schedule: 'every 24 hours',
  async run({ db, clock }) {
    const dueProjects = getCollection(db, PROJECTS).where('deletionScheduledAt', '<=', clock.now());
    await processDocuments(dueProjects.orderBy('deletionScheduledAt'), purgeProject);
  },
};
