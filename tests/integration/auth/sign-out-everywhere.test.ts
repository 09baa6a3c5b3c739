import { createFakeSubscription } from '@tafaddal/dev/fakes/push-subscription';
import { signInWithCustomToken } from '@tafaddal/dev/stack-client';
import { expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject, PROJECT_INPUT } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

/** Returns a function that calls operations with the claims of a new session's ID token. */
async function signIn(email) {
  await server.call('requestCode', { email });
  const { token } = await server.call('verifyCode', { email, code: server.smtpServer.getLatestCode(email) });
  const { idToken } = await signInWithCustomToken(token);
  const { uid, sessionVersion } = await server.dependencies.auth.verifyIdToken(idToken);
  return (name, input = {}) => server.call(name, input, { userId: uid, sessionVersion });
}

it('refuses earlier sessions and accepts the next at the same instant, also in projects joined later', async () => {
  const [project, employer] = [await createTestProject(server), await createTestProject(server)];
  const { email } = project.owner;
  const callFromFirst = await signIn(email);
  await callFromFirst('signOutEverywhere');
  const callFromSecond = await signIn(email);
  await callFromSecond('signOutEverywhere');
  const callFromCurrent = await signIn(email);

  await employer.owner.call('inviteMember', { email, permissions: ['settings'] });
  await callFromCurrent('acceptInvitation', { projectId: employer.id });
  const created = await callFromCurrent('createProject', PROJECT_INPUT);
  for (const projectId of [project.id, employer.id, created.projectId]) {
    const input = { projectId, waitThresholdMin: 5 };
    await expectRefusal(callFromFirst('updateProject', input), 'unauthenticated');
    await expectRefusal(callFromSecond('updateProject', input), 'unauthenticated');
    await callFromCurrent('updateProject', input);
  }
});

it("deletes the user's push subscriptions and keeps a colleague's", async () => {
  const project = await createTestProject(server);
  const colleague = await project.insertMember();
  for (const user of [project.owner, colleague]) {
    await user.call('savePushSubscription', createFakeSubscription(user.id));
  }
  await project.owner.call('signOutEverywhere');
  const { docs } = await server.db.collection('pushSubscriptions').get();
  expect(docs.map((document) => document.get('userId'))).toEqual([colleague.id]);
});
