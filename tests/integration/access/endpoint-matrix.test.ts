import { readSample } from '@tafaddal/dev/fakes/graph/webhook-sender';
import { HANDLERS } from '@tafaddal/functions/src/handlers';
import { expect, it } from 'vitest';
import { createAttachmentsClient } from '../../support/attachments-client';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { ANY_INBOX, CLAIMS, INBOX, SETTINGS, SIGNED_IN, WHOLE_INBOX } from '../../support/principals';
import { startAccessFixture } from './access-fixture';

const { server, project, userIds, ids } = await startAccessFixture();
const clients = {};
for (const name of SIGNED_IN) {
  clients[name] = await createAttachmentsClient(server, project, userIds[name], CLAIMS[name]);
}

/** These accept no ID token: the caller is Meta, with a signature, or a visitor or the operator, with their own token. */
const ENDPOINTS_WITHOUT_PRINCIPAL = ['channelWebhook', 'deploymentStatus', 'metaCallback', 'webchat'];

it('covers every HTTP endpoint', () => {
  expect(HANDLERS.endpoints.map(({ name }) => name).sort()).toEqual(['attachments', ...ENDPOINTS_WITHOUT_PRINCIPAL]);
});

it.each([
  ['assigned to the owner', ids.conversationId, WHOLE_INBOX],
  ['assigned to scopedInbox', ids.ownConversationId, [...WHOLE_INBOX, 'scopedInbox']],
  ['waiting', ids.waitingConversationId, INBOX],
])(
  'attachments (%s) serves and stores files for the conversation’s audience only',
  async (_variant, conversationId, allowed) => {
    const { bytes } = readSample('photo');
    await clients.owner.upload(conversationId, 'stored', bytes);
    const url = clients.owner.getUrl(conversationId, 'stored');
    const snapshot = await takeDatabaseSnapshot(server);
    const getStatuses = async (name) => [
      (await clients[name].download(url)).status,
      (await clients[name].upload(conversationId, name, bytes)).status,
    ];

    expect((await fetch(url)).status).toBe(401);
    for (const name of SIGNED_IN.filter((principal) => !allowed.includes(principal))) {
      expect(await getStatuses(name), name).toEqual(name === 'revokedSession' ? [401, 401] : [403, 403]);
    }
    expect(await snapshot.revertChanges()).toEqual([]);
    for (const name of allowed) expect(await getStatuses(name), name).toEqual([200, 204]);
  },
);

it("attachments serves a saved reply's file with `inbox`, and stores one with `settings`", async () => {
  const { bytes } = readSample('photo');
  await clients.owner.upload('savedReplies', 'menu', bytes);
  for (const name of SIGNED_IN) {
    const download = await clients[name].download(clients.owner.getUrl('savedReplies', 'menu'));
    const upload = await clients[name].upload('savedReplies', `menu-${name}`, bytes);
    expect([download.ok, upload.ok], name).toEqual([ANY_INBOX.includes(name), SETTINGS.includes(name)]);
  }
});
