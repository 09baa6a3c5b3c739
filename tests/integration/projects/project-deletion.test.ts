import { DAY_MS } from '@tafaddal/domain';
import { expect, it, vi } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject, PROJECT_INPUT } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

function purgeProjectsAfter(durationMs) {
  server.clock.advance(durationMs);
  return server.runJob('purgeDeletedProjects');
}

it("purges only that project after 7 days, even if interrupted, and keeps the owner's account", async () => {
  const project = await createTestProject(server);
  const { projectId } = await project.owner.call('createProject', { ...PROJECT_INPUT, projectId: 'kept' });
  await connectTestChannel(server, project);
  await project.owner.call('deleteProject');
  await purgeProjectsAfter(7 * DAY_MS - 1);
  // A repeated request does not extend the grace period.
  await project.owner.call('deleteProject');

  server.clock.advance(1);
  await expectRefusal(project.owner.call('cancelProjectDeletion'), 'grace_period_ended');
  vi.spyOn(server.dependencies.db, 'recursiveDelete').mockRejectedValueOnce(new Error('instance stopped'));
  await expect(purgeProjectsAfter(0)).rejects.toThrow();
  await purgeProjectsAfter(DAY_MS);

  expect([await project.readDocument(), await project.ref.listCollections()]).toEqual([undefined, []]);
  expect((await server.db.collection('channelRoutes').get()).size).toBe(0);
  await project.owner.call('updateProject', { projectId, waitThresholdMin: 5 });
});

it('keeps a project whose deletion was cancelled, and audits each change once', async () => {
  const project = await createTestProject(server);
  for (const name of ['deleteProject', 'deleteProject', 'cancelProjectDeletion', 'cancelProjectDeletion']) {
    await project.owner.call(name);
  }
  await purgeProjectsAfter(8 * DAY_MS);
  expect((await project.listDocuments('auditEvents')).map(({ type }) => type).sort()).toEqual([
    'project_created',
    'project_deletion_cancelled',
    'project_deletion_scheduled',
  ]);
});

it("keeps the project's own date when the owner schedules and cancels the account's deletion", async () => {
  const project = await createTestProject(server);
  await project.owner.call('deleteProject');
  server.clock.advance(DAY_MS);
  await project.owner.call('deleteAccount');
  await expectRefusal(project.owner.call('cancelProjectDeletion'), 'account_deletion_pending');
  await project.owner.call('cancelAccountDeletion');
  expect((await project.readDocument()).deletionScheduledAt).toEqual(new Date('2030-01-23T09:00:00Z'));
});
