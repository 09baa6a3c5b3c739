import { Router } from 'express';
import { GraphError } from './graph-error';
import { FAKE_META_APP } from './meta-app';

export function createAppTokenRoute(): Router {
  const { META_APP_ID, META_APP_SECRET } = FAKE_META_APP;
  return Router().get('/oauth/access_token', ({ query }, response, next) => {
    if (query.grant_type !== 'client_credentials') return next();
    if (query.client_id !== META_APP_ID || query.client_secret !== META_APP_SECRET) {
      throw new GraphError({ code: 1 }, 'Error validating client secret', 400);
    }
    response.json({ access_token: `${META_APP_ID}|${META_APP_SECRET}`, token_type: 'bearer' });
  });
}
