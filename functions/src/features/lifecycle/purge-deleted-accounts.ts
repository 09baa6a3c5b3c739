import type { Member, User } from '@tafaddal/domain';
import { getMembershipsQuery } from '@server/features/auth/users';
import { readOwnedProjects } from '@server/features/projects/owned-projects';
import { endMembership } from '@server/features/team/membership';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { getParentProjectRef, USERS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { deletePushSubscriptions } from '@server/infrastructure/push/push-subscriptions';
import { purgeProject } from './purge-project';

function leaveOtherProject({ db, clock }: Dependencies, { ref }: Stored<Member>): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [project, member] = await readDocuments([getParentProjectRef(ref), ref], transaction);
    if (project && member) await endMembership({ transaction, project, now: clock.now() }, member, member.id);
  });
}

/** The `users` document goes last, so that the next run resumes an interrupted purge. */
async function purgeAccount(dependencies: Dependencies, user: Stored<User>): Promise<void> {
  for (const project of await readOwnedProjects(user)) await purgeProject(project);
  const memberships = getMembershipsQuery(dependencies.db, user.id);
  await processDocuments(memberships, (member) => leaveOtherProject(dependencies, member));
  // Unlike deleteUser, this succeeds if the Auth account does not exist.
  const { errors } = await dependencies.auth.deleteUsers([user.id]);
  if (errors[0]) throw errors[0].error;
  await dependencies.db.runTransaction((transaction) => deletePushSubscriptions(dependencies.db, user.id, transaction));
  await dependencies.db.recursiveDelete(user.ref);
}

export const purgeDeletedAccounts: ScheduledJob = {
  name: 'purgeDeletedAccounts',
  schedule: 'every 24 hours',
  async run(dependencies) {
    const dueUsers = getCollection(dependencies.db, USERS).where('deletionScheduledAt', '<=', dependencies.clock.now());
    await processDocuments(dueUsers.orderBy('deletionScheduledAt'), (user) => purgeAccount(dependencies, user));
  },
};
