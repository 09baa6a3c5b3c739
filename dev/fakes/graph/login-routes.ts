import { SECOND_MS } from '@tafaddal/domain';
import { Router } from 'express';
import * as z from 'zod';
import { getAccountName } from './account-routes';
import { getAccessToken, listTokenAccounts } from './authenticate';
import { GraphError, INVALID_PARAMETER } from './graph-error';
import { createNumericId, type GraphStore } from './graph-store';
import { FAKE_META_APP } from './meta-app';

const { META_APP_ID, META_APP_SECRET } = FAKE_META_APP;
const CODE_LIFETIME_MS = 30 * SECOND_MS;

const exchangeSchema = z.object({
  client_id: z.literal(META_APP_ID),
  client_secret: z.literal(META_APP_SECRET),
  redirect_uri: z.string(),
  code: z.string(),
});

/** The code exchange, and the accounts that its token reaches. */
export function createLoginRoutes(store: GraphStore): Router {
  return Router()
    .get('/oauth/access_token', (request, response) => {
      const { code, redirect_uri: redirectUri } = exchangeSchema.parse(request.query);
      const grant = store.grantsByCode.get(code);
      store.grantsByCode.delete(code);
      if (grant?.redirectUri !== redirectUri || store.getTime() - grant.issuedAt > CODE_LIFETIME_MS) {
        throw new GraphError(INVALID_PARAMETER, 'code is used, has expired, or belongs to another redirect_uri');
      }
      const accessToken = `EAA${createNumericId()}`;
      store.grantsByToken.set(accessToken, grant);
      response.json({ access_token: accessToken, token_type: 'bearer' });
    })
    .get('/debug_token', (request, response) => {
      const grant = store.grantsByToken.get(String(request.query.input_token));
      if (!grant || getAccessToken(request) !== `${META_APP_ID}|${META_APP_SECRET}`) {
        throw new GraphError({ code: 190 }, 'input_token or the app access token is invalid');
      }
      const targetIds = grant.accountIds.flatMap((accountId) => store.getAccount(accountId).businessAccountId ?? []);
      const scopes = ['whatsapp_business_management', 'whatsapp_business_messaging'];
      response.json({
        data: { user_id: grant.userId, granular_scopes: scopes.map((scope) => ({ scope, target_ids: targetIds })) },
      });
    })
    .get('/me/accounts', (request, response) => {
      const data = listTokenAccounts(store, request).map((page) => ({
        id: page.externalId,
        name: getAccountName(store, page),
        access_token: store.issueToken(page.externalId),
      }));
      response.json({ data });
    })
    .get('/me/assigned_instagram_accounts', (request, response) => {
      const accounts = listTokenAccounts(store, request);
      response.json({
        data: accounts.map((account) => ({ id: account.externalId, username: getAccountName(store, account) })),
      });
    });
}
