import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject, createTestUser, PROJECT_INPUT } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

it('creates a project without consent, whose creator is its owner', async () => {
  const project = await createTestProject(server, { timezone: 'Africa/Cairo' });
  expect(await project.readDocument()).toMatchObject({ currency: 'EGP', waitThresholdMin: 10, aiConsentAt: null });
  expect(await project.listDocuments('members')).toMatchObject([{ id: project.owner.id, role: 'owner' }]);
});

it('creates one project when the call is repeated with the same projectId', async () => {
  const user = await createTestUser(server);
  const input = { ...PROJECT_INPUT, projectId: randomUUID() };
  await user.call('createProject', input);
  await user.call('createProject', input);
  expect((await server.db.collection('projects').where('ownerId', '==', user.id).get()).size).toBe(1);
});

it("refuses the projectId of another owner's project", async () => {
  const project = await createTestProject(server);
  const user = await createTestUser(server);
  await expectRefusal(user.call('createProject', { ...PROJECT_INPUT, projectId: project.id }), 'permission_denied');
});

it('refuses a 21st project', async () => {
  const user = await createTestUser(server);
  for (let index = 0; index < 20; index++) await user.call('createProject', PROJECT_INPUT);
  await expectRefusal(user.call('createProject', PROJECT_INPUT), 'project_limit_reached');
});

it('names the invalid parameter and its value', async () => {
  const user = await createTestUser(server);
  await expect(user.call('createProject', { ...PROJECT_INPUT, timezone: 'Mars/Olympus' })).rejects.toThrow(
    "timezone='Mars/Olympus': expected an IANA timezone",
  );
});

it('updates only the given fields, and ignores fields that only the server writes', async () => {
  const project = await createTestProject(server);
  const before = await project.readDocument();
  await project.owner.call('updateProject', {
    businessInfo: 'توصيل مجاني',
    ownerId: 'another',
    aiConsentAt: '2030-01-01T00:00:00Z',
    limits: { aiRequestsPerDay: 1e9 },
  });
  expect(await project.readDocument()).toEqual({
    ...before,
    businessInfo: 'توصيل مجاني',
    knowledgeVersion: 1,
    revision: 1,
  });
});

it('stores text that ends with half of an emoji', async () => {
  const project = await createTestProject(server, { name: 'متجر \ud83c' });
  expect((await project.readDocument()).name).toBe('متجر \ufffd');
});
