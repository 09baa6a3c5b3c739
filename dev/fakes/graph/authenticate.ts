import type { Request } from 'express';
import { GraphError } from './graph-error';
import type { GraphStore, MetaAccount } from './graph-store';

export function createUnknownObjectError(objectId: string): GraphError {
  return new GraphError({ code: 100, subcode: 33 }, `Object with ID '${objectId}' does not exist or is not accessible`);
}

/** Returns the account of the request's access token, which must own the `:ownerId` path parameter if there is one. */
export function authenticateRequest(store: GraphStore, request: Request): MetaAccount {
  const accessToken = request.get('authorization')?.replace(/^Bearer /, '') ?? String(request.query.access_token);
  const accountId = store.accountIdsByToken.get(accessToken);
  if (!accountId) throw new GraphError({ code: 190 }, 'Error validating access token', 401);

  const account = store.getAccount(accountId);
  const ownerId = String(request.params.ownerId ?? 'me');
  if (!['me', account.externalId, account.businessAccountId].includes(ownerId)) throw createUnknownObjectError(ownerId);
  return account;
}
