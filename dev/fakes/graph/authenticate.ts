import type { Request } from 'express';
import { GraphError } from './graph-error';
import type { GraphStore, MetaAccount } from './graph-store';

export function createUnknownObjectError(objectId: string): GraphError {
  return new GraphError({ code: 100, subcode: 33 }, `Object with ID '${objectId}' does not exist or is not accessible`);
}

export function getAccessToken(request: Request): string {
  return request.get('authorization')?.replace(/^Bearer /, '') ?? String(request.query.access_token);
}

/** Returns the accounts that the request's access token reaches. Only the token of a login can reach several. */
export function listTokenAccounts(store: GraphStore, request: Request): MetaAccount[] {
  const accessToken = getAccessToken(request);
  const accountIds = store.grantsByToken.get(accessToken)?.accountIds ?? store.accountIdsByToken.get(accessToken);
  if (!accountIds) throw new GraphError({ code: 190 }, 'Error validating access token', 401);
  return [accountIds].flat().map((accountId) => store.getAccount(accountId));
}

/** Returns the account that owns the object in the request's path. The access token must reach it. */
export function authenticateRequest(store: GraphStore, request: Request): MetaAccount {
  const objectId = String(request.params.mediaId ?? request.params.customerId);
  const objectOwnerId = (store.media.get(objectId) ?? store.customers.get(objectId))?.accountId;
  const ownerId = String(request.params.ownerId ?? objectOwnerId ?? 'me');
  const account = listTokenAccounts(store, request).find(({ externalId, businessAccountId }) =>
    ['me', externalId, businessAccountId].includes(ownerId),
  );
  if (!account) throw createUnknownObjectError(ownerId);
  return account;
}
