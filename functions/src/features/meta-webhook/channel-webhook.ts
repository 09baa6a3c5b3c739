import type { Response } from 'express';
import * as logger from 'firebase-functions/logger';
import type { Request } from 'firebase-functions/v2/https';
import * as z from 'zod';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { DecryptionError } from '@server/infrastructure/encryption';
import type { HttpEndpoint } from '@server/infrastructure/feature';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { isSameSecret } from '@server/infrastructure/hash';
import { CHANNEL_ROUTES } from '@server/shared/channel-routes';
import { receiveWebhook } from './receive-webhook';

const handshakeSchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string().trim().max(128),
  'hub.challenge': z.string(),
});

async function isKnownVerifyToken({ db, settings }: Dependencies, verifyToken: string): Promise<boolean> {
  if (settings.META_APP_ID && isSameSecret(verifyToken, settings.META_VERIFY_TOKEN)) return true;
  const routes = await readQuery(getCollection(db, CHANNEL_ROUTES).where('verifyToken', '==', verifyToken).limit(1));
  return routes.length > 0;
}

async function answerHandshake(dependencies: Dependencies, request: Request, response: Response): Promise<void> {
  const { data: query } = handshakeSchema.safeParse(request.query);
  if (!query || !(await isKnownVerifyToken(dependencies, query['hub.verify_token']))) {
    return void response.sendStatus(403);
  }
  response.type('text/plain').set('x-content-type-options', 'nosniff').send(query['hub.challenge']);
}

export const channelWebhook: HttpEndpoint = {
  name: 'channelWebhook',
  async handle(dependencies, request, response) {
    if (request.method === 'GET') return answerHandshake(dependencies, request, response);
    if (request.method !== 'POST') return void response.set('allow', 'GET, POST').sendStatus(405);
    // The runtime leaves rawBody unset for an empty body.
    const rawBody = request.rawBody ?? Buffer.alloc(0);
    try {
      response.sendStatus(await receiveWebhook(dependencies, rawBody, request.get('x-hub-signature-256')));
    } catch (error) {
      if (!(error instanceof DecryptionError)) throw error;
      logger.error('Webhook refused', { cause: error.message });
      response.sendStatus(500);
    }
  },
};
