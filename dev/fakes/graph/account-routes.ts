import { Router } from 'express';
import { authenticateRequest, createUnknownObjectError } from './authenticate';
import type { GraphStore } from './graph-store';
import { createTemplate, listTemplates } from './message-templates';

const INSTAGRAM_TOKEN_LIFETIME_SECONDS = 60 * 24 * 60 * 60;

/** Credential checks, subscriptions, templates, token refresh and customer profiles. */
export function createAccountRoutes(store: GraphStore): Router {
  return Router()
    .get('/me', (request, response) => {
      const { kind, externalId } = authenticateRequest(store, request);
      // With Instagram Login, `id` is scoped to the app and only `user_id` is the id that webhooks use.
      const instagramProfile = { id: `9${externalId}`, user_id: externalId, username: 'our.business' };
      response.json(kind === 'instagram' ? instagramProfile : { id: externalId, name: 'صفحتنا' });
    })
    .get('/refresh_access_token', (request, response) => {
      const accessToken = store.issueToken(authenticateRequest(store, request).externalId);
      response.json({ access_token: accessToken, token_type: 'bearer', expires_in: INSTAGRAM_TOKEN_LIFETIME_SECONDS });
    })
    .get('/:ownerId/phone_numbers', (request, response) => {
      const { externalId } = authenticateRequest(store, request);
      response.json({ data: [{ id: externalId, display_phone_number: '+962 6 555 0100', verified_name: 'رقمنا' }] });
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
