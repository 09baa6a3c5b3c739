import { DAY_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { enableAssistant } from '../../support/assistant-project';
import { expectRefusal } from '../../support/expect-refusal';
import { connectWithLogin } from '../../support/meta-login';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer({ META_HUMAN_AGENT_APPROVED: 'true' });
const { graphApi, clock } = server;

/** A customer asks for a person on Thursday evening. Afterwards the clock is at Sunday's opening time. */
async function startWeekendWait(account, connectAccount = (project) => connectWithLogin(server, project, account)) {
  const project = await createTestProject(server);
  const { channelId } = await connectAccount(project);
  await enableAssistant(server, project, channelId);
  clock.set('2030-01-17T18:00:00+03:00');
  await graphApi.sendCustomerMessage(graphApi.createCustomer(account), 'أريد التحدث مع موظف');
  await server.runTasks();
  await graphApi.waitForWebhooks();
  clock.set('2030-01-20T09:00:00+03:00');
  const [{ id: conversationId }] = await project.listDocuments('conversations');
  return {
    holdingLine: graphApi.sentMessages[0].text,
    channelRef: project.ref.collection('channels').doc(channelId),
    sendReply: (messageId) => project.owner.call('sendMessage', { conversationId, messageId, text: 'صباح الخير' }),
    readMessage: (messageId) => project.readDocument(`conversations/${conversationId}/messages/${messageId}`),
  };
}

describe.each(['messenger', 'instagram'])('%s', (kind) => {
  it('tags only a staff reply after 24 hours, and refuses one after 7 days', async () => {
    const { holdingLine, sendReply } = await startWeekendWait(
      graphApi.createAccount(kind, {}, { hasHumanAgentApproval: true }),
    );
    expect(holdingLine).toContain('سيتابع معك أحد موظفينا');
    expect(await sendReply('reply')).toMatchObject({ deliveryState: 'sent' });
    expect(graphApi.sentMessages.map(({ body }) => body.tag)).toEqual([undefined, 'HUMAN_AGENT']);
    clock.advance(5 * DAY_MS);
    await expectRefusal(sendReply('late'), 'reply_window_closed');
  });

  it('fails only the message if Meta has not approved the tag', async () => {
    const { sendReply, readMessage, channelRef } = await startWeekendWait(graphApi.createAccount(kind));
    await sendReply('reply');
    expect(await readMessage('reply')).toMatchObject({ failureCode: 'window_closed' });
    expect((await channelRef.get()).get('lastError')).toBeNull();
  });
});

it("promises no reply on a channel of the business's own Meta app", async () => {
  const account = graphApi.createAccount('instagram');
  const { holdingLine, sendReply } = await startWeekendWait(account, ({ owner }) =>
    owner.call('connectChannel', account),
  );
  expect(holdingLine).toMatch(
    /^شكراً لتواصلك\. نحن الآن خارج أوقات العمل\. راسلنا من فضلك مرة أخرى عند بدء الدوام يوم الأحد/,
  );
  await expectRefusal(sendReply('reply'), 'reply_window_closed');
});

it('applies a later approval in the daily check', async () => {
  const { sendReply, channelRef } = await startWeekendWait(
    graphApi.createAccount('instagram', {}, { hasHumanAgentApproval: true }),
  );
  await channelRef.update({ hasHumanAgentApproval: false });
  await server.runJob('checkChannels');
  expect(await sendReply('reply')).toMatchObject({ deliveryState: 'sent' });
});
