import type { MetaAccount } from '@tafaddal/dev/fakes/graph/graph-store';
import { readLoginResult } from '@tafaddal/dev/harness/meta-login';
import type { TestProject } from './test-project';
import type { TestServer } from './test-server';

type Caller = Pick<TestProject['owner'], 'call'>;

/** Starts a login as `caller`, shares `accounts` in the fake's dialog, and returns the ticket. */
export async function requestLoginTicket(
  server: TestServer,
  caller: Caller,
  accounts: MetaAccount[],
  metaUserId?: string,
) {
  const { dialogUrl } = await caller.call('startMetaLogin', { kind: accounts[0].kind, platform: 'web' });
  return readLoginResult(server.graphApi.finishLoginDialog(dialogUrl, accounts, metaUserId));
}

export async function connectWithLogin(
  server: TestServer,
  project: TestProject,
  account: MetaAccount,
  metaUserId?: string,
) {
  const ticket = await requestLoginTicket(server, project.owner, [account], metaUserId);
  const { channelId } = await project.owner.call('completeMetaLogin', { ticket });
  return { channelId, readChannel: () => project.readDocument(`channels/${channelId}`) };
}
