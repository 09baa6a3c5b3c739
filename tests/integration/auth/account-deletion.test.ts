import { DAY_MS } from '@tafaddal/domain';
import { expect, it, vi } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { auth } = server.dependencies;

function purgeAccountsAfter(durationMs) {
  server.clock.advance(durationMs);
  return server.runJob('purgeDeletedAccounts');
}

async function listDocumentPaths(parent) {
  const refs = (
    await Promise.all((await parent.listCollections()).map((collection) => collection.listDocuments()))
  ).flat();
  return [...refs.map((ref) => ref.path), ...(await Promise.all(refs.map(listDocumentPaths))).flat()];
}

it('leaves no document or Auth account, even if the first purge is interrupted', async () => {
  const initialPaths = await listDocumentPaths(server.db);
  const project = await createTestProject(server);
  await auth.createUser({ uid: project.owner.id });
  await (await connectTestChannel(server, project)).startConversation({ type: 'photo' });
  await server.runTasks();
  expect(await project.listDocuments('attachments')).toHaveLength(1);
  await project.owner.call('deleteAccount');

  vi.spyOn(server.dependencies.db, 'recursiveDelete').mockRejectedValueOnce(new Error('instance stopped'));
  await expect(purgeAccountsAfter(7 * DAY_MS)).rejects.toThrow();
  await expectRefusal(project.owner.call('cancelAccountDeletion'), 'grace_period_ended');
  await purgeAccountsAfter(DAY_MS);

  expect(await listDocumentPaths(server.db)).toEqual(initialPaths);
  await expect(auth.getUser(project.owner.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('keeps everything during the grace period and after a cancellation', async () => {
  const project = await createTestProject(server);
  await project.owner.call('deleteAccount');
  await purgeAccountsAfter(7 * DAY_MS - 1);
  expect((await project.readDocument()).deletionScheduledAt).toEqual(new Date('2030-01-23T09:00:00Z'));
  await project.owner.call('cancelAccountDeletion');
  await purgeAccountsAfter(DAY_MS);
  expect((await project.readDocument()).deletionScheduledAt).toBeNull();
});

it("keeps another owner's history, and returns the deleted employee's conversations to Waiting", async () => {
  const project = await createTestProject(server);
  const employee = await project.insertMember({ permissions: ['inbox'] });
  const conversationId = await project.insertConversation({ status: 'assigned', assigneeId: employee.id });
  await employee.call('deleteAccount');
  await purgeAccountsAfter(7 * DAY_MS);
  await server.runTasks();

  expect(await project.listDocuments('members')).toMatchObject([{ id: project.owner.id }]);
  expect(await project.readDocument(`staff/${employee.id}`)).toMatchObject({ displayName: 'ليلى', active: false });
  expect((await project.readDocument(`conversations/${conversationId}`)).status).toBe('waiting');
});

it('releases an employee who requests deletion, and assigns them nothing until they cancel', async () => {
  const project = await createTestProject(server);
  const employee = await project.insertMember({ permissions: ['inbox'] });
  const conversationId = await project.insertConversation({ status: 'assigned', assigneeId: employee.id });
  const assignToEmployee = () => project.owner.call('assignConversation', { conversationId, assigneeId: employee.id });
  await employee.call('deleteAccount');
  await server.runTasks();
  await project.owner.call('updateMember', { memberId: employee.id, permissions: ['inbox', 'orders'] });

  expect((await project.readDocument(`conversations/${conversationId}`)).status).toBe('waiting');
  expect((await project.readDocument(`staff/${employee.id}`)).assignable).toBe(false);
  await expectRefusal(assignToEmployee(), 'assignee_not_eligible');

  await employee.call('cancelAccountDeletion');
  expect((await project.readDocument(`staff/${employee.id}`)).assignable).toBe(true);
  await assignToEmployee();
});

it.each(['deleteAccount', 'deleteProject'])('refuses an invitation after %s', async (name) => {
  const { owner } = await createTestProject(server);
  await owner.call(name);
  const invitation = owner.call('inviteMember', { email: 'new@example.com', permissions: [] });
  await expectRefusal(invitation, 'project_deletion_pending');
  expect(server.smtpServer.mails).toEqual([]);
});
