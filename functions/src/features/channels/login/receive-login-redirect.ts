import {
  getProjectLink,
  META_LOGIN_NATIVE_URL,
  META_LOGIN_RETURN_PATH,
  type MetaLoginFailure,
  type Project,
} from '@tafaddal/domain';
import { idSchema } from '@tafaddal/domain/schemas';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { exchangeLoginCode } from '@server/infrastructure/channels/meta-app';
import { ProviderError } from '@server/infrastructure/channels/provider-error';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { encryptText } from '@server/infrastructure/encryption';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createLoginSecret, getLoginExpiry, getLoginRef } from './login-store';

const parameterSchema = z.string().max(4096).catch('');
const redirectSchema = z.object({ state: parameterSchema, code: parameterSchema, error: parameterSchema });

/** Consumes `state`, whatever the outcome. */
async function createTicket(
  { db, clock, settings }: Dependencies,
  projectRef: DocumentRef<Project>,
  { state, code, error }: z.infer<typeof redirectSchema>,
): Promise<MetaLoginFailure | { ticket: string }> {
  const login = await db.runTransaction(async (transaction) => {
    const storedLogin = await readDocument(getLoginRef(projectRef, 'state', state), transaction);
    if (storedLogin) transaction.delete(storedLogin.ref);
    return storedLogin;
  });
  if (!login || login.expiresAt <= clock.now()) return 'expired';
  if (!code) return error === 'access_denied' ? 'cancelled' : 'failed';

  const { userId, kind } = login;
  const grant = await exchangeLoginCode(settings, kind, code).catch((cause: unknown) => {
    if (!(cause instanceof ProviderError)) throw cause;
    logger.warn('Meta login failed', { projectId: projectRef.id, kind, cause: cause.message });
  });
  if (!grant) return 'failed';
  if (grant.accounts.length === 0) return 'no_account';
  const ticket = createLoginSecret();
  const ref = getLoginRef(projectRef, 'ticket', ticket);
  const encryptedGrant = encryptText(settings, ref.path, JSON.stringify(grant));
  await ref.create({ userId, kind, expiresAt: getLoginExpiry(clock.now()), grant: encryptedGrant });
  return { ticket };
}

/** Handles the `query` with which Meta's dialog redirects, and returns the URL at which the app continues. */
export async function receiveLoginRedirect(dependencies: Dependencies, query: unknown): Promise<string> {
  const { db, settings } = dependencies;
  const redirect = redirectSchema.parse(query);
  const [platform, stateProjectId] = redirect.state.split('.');
  const projectId = idSchema.safeParse(stateProjectId).data;
  const outcome = projectId
    ? await createTicket(dependencies, getDocumentRef(db, PROJECTS, projectId), redirect)
    : 'expired';
  const result = typeof outcome === 'string' ? outcome : outcome.ticket;
  // The browser appends Meta's fragment `#_=_`, which React Navigation would take for a part of the path.
  if (platform === 'native') return `${META_LOGIN_NATIVE_URL}/${result}?platform=native`;
  const path = `${META_LOGIN_RETURN_PATH}/${result}` as const;
  return settings.APP_URL + (projectId ? getProjectLink(projectId, path) : path);
}
