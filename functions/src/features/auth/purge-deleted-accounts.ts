import type { Member, User } from '@tafaddal/domain';
import type { Dependencies } from '../../infrastructure/dependencies';
import type { ScheduledJob } from '../../infrastructure/feature';
import { getParentProjectRef, MEMBERS, USERS } from '../../infrastructure/firestore/collections';
import { processDocuments } from '../../infrastructure/firestore/process-documents';
import { readDocuments, type Stored } from '../../infrastructure/firestore/read';
import { getCollection, getCollectionGroup } from '../../infrastructure/firestore/references';
import { readOwnedProjects } from '../projects/owned-projects';
import { purgeProject } from '../projects/purge-project';
import { endMembership } from '../team/membership';

function leaveOtherProject({ db, clock }: Dependencies, { ref }: Stored<Member>): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [project, member] = await readDocuments([getParentProjectRef(ref), ref], transaction);
    if (project && member) await endMembership({ transaction, project, now: clock.now() }, member, member.id);
  });
}

/** The `users` document goes last, so that the next run resumes an interrupted purge. */
async function purgeAccount(dependencies: Dependencies, user: Stored<User>): Promise<void> {
  for (const project of await readOwnedProjects(user)) await purgeProject(project);
  const memberships = getCollectionGroup(dependencies.db, MEMBERS).where('userId', '==', user.id);
  await processDocuments(memberships, (member) => leaveOtherProject(dependencies, member));
  // Unlike deleteUser, this succeeds if the Auth account does not exist.
  const { errors } = await dependencies.auth.deleteUsers([user.id]);
  if (errors[0]) throw errors[0].error;
  await user.ref.delete();
}

export const purgeDeletedAccounts: ScheduledJob = {
  name: 'purgeDeletedAccounts',
  schedule: 'every 24 hours',
  async run(dependencies) {
    const dueUsers = getCollection(dependencies.db, USERS).where('deletionScheduledAt', '<=', dependencies.clock.now());
    await processDocuments(dueUsers.orderBy('deletionScheduledAt'), (user) => purgeAccount(dependencies, user));
  },
};
