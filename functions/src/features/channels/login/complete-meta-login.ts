import { OperationError } from '@tafaddal/domain';
import type { AccountHealth } from '@server/infrastructure/channels/channel-adapter';
import type { MetaGrant } from '@server/infrastructure/channels/meta-app';
import { decryptText } from '@server/infrastructure/encryption';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { createKeyedHash } from '@server/infrastructure/hash';
import type { MemberRead } from '@server/infrastructure/operations/context';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import type { Settings } from '@server/infrastructure/settings';
import type { ProviderConnection } from '@server/shared/channel-routes';
import { logTemplateError, syncTemplates } from '../notice-templates';
import { requireConnectionTarget, saveChannel } from '../save-channel';
import { throwOperationError } from '../throw-operation-error';
import { getLoginRef, type MetaLogin } from './login-store';

const PIN_LENGTH = 6;

async function requireLogin(
  { project, caller, transaction, now }: MemberRead & { now: Date },
  ticket: string,
): Promise<Stored<MetaLogin>> {
  const login = await readDocument(getLoginRef(project.ref, 'ticket', ticket), transaction);
  if (login?.userId !== caller.userId || login.expiresAt <= now) {
    throw new OperationError('meta_login_expired', `ticket is not a current login of userId=${caller.userId}`);
  }
  return login;
}

/** Always the same for a number, because a later registration must repeat the PIN of the first. */
function deriveRegistrationPin({ ENCRYPTION_SECRET }: Settings, externalId: string): string {
  return String(BigInt(`0x${createKeyedHash(ENCRYPTION_SECRET, 'registrationPin', externalId)}`)).slice(-PIN_LENGTH);
}

/** If the number already has another PIN, the health stays `number_not_registered` and the app asks for it. */
async function activateAccount(
  settings: Settings,
  { adapter, credentials }: ProviderConnection,
): Promise<{ health?: AccountHealth; hasDerivedPin?: boolean }> {
  await adapter.connect(credentials);
  const health = await adapter.readHealth?.(credentials);
  if (health?.error !== 'number_not_registered') return { health };
  const result = await adapter.registerNumber?.(credentials, deriveRegistrationPin(settings, credentials.externalId));
  const hasDerivedPin = result === 'registered';
  return { health: hasDerivedPin ? { ...health, error: null } : health, hasDerivedPin };
}

export const completeMetaLogin = defineProcedure('completeMetaLogin', async (context) => {
  const { settings, project, channelAdapters, input, runMutation } = context;
  const { ref, kind, userId, expiresAt, grant, channelId } = await requireLogin(context, input.ticket);
  if (!grant) return { channelId };

  const { accounts, metaUserId }: MetaGrant = JSON.parse(decryptText(settings, ref.path, grant));
  if (accounts.length > 1 && !input.externalId) {
    return { accounts: accounts.map(({ externalId, name, phone }) => ({ externalId, name, phone })) };
  }
  const account = accounts.find(({ externalId }) => externalId === (input.externalId ?? externalId));
  if (!account) throw new OperationError('invalid_input', `externalId=${input.externalId} was not shared in the login`);

  const { name, phone, ...token } = account;
  const credentials = { ...token, appSecret: settings.META_APP_SECRET, isFromLogin: true };
  const connection = { adapter: channelAdapters[kind], credentials };
  // Before the activation, which subscribes the account and sets its PIN at Meta.
  await requireConnectionTarget(context, { kind, credentials });
  const activation = await activateAccount(settings, connection).catch((error: unknown) =>
    throwOperationError(error, 'meta_login_refused'),
  );
  const verifiedChannel = { ...activation, kind, credentials, metaUserId, accountName: name || phone || null };
  const result = await runMutation(async (mutation) => {
    const currentLogin = await requireLogin(mutation, input.ticket);
    if (!currentLogin.grant) return { channelId: currentLogin.channelId };
    const setup = await saveChannel(mutation, verifiedChannel);
    mutation.transaction.set(ref, { userId, kind, expiresAt, channelId: setup.channelId });
    return setup;
  });
  await syncTemplates(connection, project.type).catch(logTemplateError);
  return result;
});
