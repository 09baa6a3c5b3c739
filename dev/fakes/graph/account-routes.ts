import { Router } from 'express';
import { authenticateRequest, createUnknownObjectError } from './authenticate';
import { GraphError, INVALID_PARAMETER } from './graph-error';
import type { GraphStore, MetaAccount } from './graph-store';
import { createTemplate, listTemplates } from './message-templates';

const INSTAGRAM_TOKEN_LIFETIME_SECONDS = 60 * 24 * 60 * 60;

const DEFAULT_NAMES = { whatsapp: 'رقمنا', messenger: 'صفحتنا', instagram: 'our.business' };

export function getAccountName(store: GraphStore, account: MetaAccount): string {
  return store.getAccountState(account).name ?? DEFAULT_NAMES[account.kind];
}

/** Credential checks, subscriptions, templates, token refresh and customer profiles. */
export function createAccountRoutes(store: GraphStore): Router {
  return Router()
    .get('/me', (request, response) => {
      const account = authenticateRequest(store, request);
      const { kind, externalId } = account;
      const name = getAccountName(store, account);
      if (store.getAccountState(account).lacksPageRead) {
        throw new GraphError(INVALID_PARAMETER, "This endpoint requires the 'pages_read_engagement' permission");
      }
      // With Instagram Login, `id` is scoped to the app and only `user_id` is the id that webhooks use.
      const instagramProfile = { id: `9${externalId}`, user_id: externalId, username: name };
      response.json(kind === 'instagram' ? instagramProfile : { id: externalId, name });
    })
    .get('/refresh_access_token', (request, response) => {
      if (request.originalUrl !== request.url) throw createUnknownObjectError('refresh_access_token');
      const accessToken = store.issueToken(authenticateRequest(store, request).externalId);
      response.json({ access_token: accessToken, token_type: 'bearer', expires_in: INSTAGRAM_TOKEN_LIFETIME_SECONDS });
    })
    .get('/:ownerId/phone_numbers', (request, response) => {
      const account = authenticateRequest(store, request);
      response.json({
        data: [
          {
            id: account.externalId,
            display_phone_number: '+962 6 555 0100',
            verified_name: getAccountName(store, account),
          },
        ],
      });
    })
    .get('/:ownerId/message_templates', (request, response) => {
      response.json({ data: listTemplates(store, authenticateRequest(store, request).externalId) });
    })
    .post('/:ownerId/message_templates', (request, response) => {
      response.json(createTemplate(store, authenticateRequest(store, request).externalId, request.body));
    })
    .all('/:ownerId/subscribed_apps', (request, response) => {
      authenticateRequest(store, request);
      response.json({ success: true });
    })
    .get('/:customerId', (request, response) => {
      const { kind, externalId } = authenticateRequest(store, request);
      const { customerId } = request.params;
      const customer = store.customers.get(customerId);
      if (!customer?.name || customer.accountId !== externalId) throw createUnknownObjectError(customerId);
      const [firstName, ...otherNames] = customer.name.split(' ');
      const messengerNames = { first_name: firstName, last_name: otherNames.join(' ') };
      response.json({ id: customerId, ...(kind === 'instagram' ? { name: customer.name } : messengerNames) });
    });
}
