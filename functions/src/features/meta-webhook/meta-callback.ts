import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import { randomBytes } from 'node:crypto';
import * as z from 'zod';
import { receiveLoginRedirect } from '@server/features/channels/login/receive-login-redirect';
import { revokeLogin } from '@server/features/channels/login/revoke-login';
import { parseSignedRequest } from '@server/infrastructure/channels/graph/signed-request';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { HttpEndpoint } from '@server/infrastructure/feature';
import { createKeyedHash, isSameSecret } from '@server/infrastructure/hash';
import type { Settings } from '@server/infrastructure/settings';

const CODE_PART_LENGTH = 12;

const DELETION_STATUS = `تم حذف معرّف حسابك في ميتا ورموز الوصول، وفُصلت القنوات التي ربطتها. المحادثات ملك للنشاط التجاري، ويستطيع مالكه حذفها من الإعدادات.

Your Meta account id and access tokens have been deleted, and the channels you connected are disconnected. Conversations belong to the business, whose owner can delete them in Settings.`;

const formSchema = z.object({ signed_request: z.string() });

/** A code is issued after the deletion and is signed, so its status needs no record of the person. */
function createConfirmationCode({ SIGNING_SECRET }: Settings, nonce: string): string {
  return nonce + createKeyedHash(SIGNING_SECRET, 'metaDataDeletion', nonce).slice(0, CODE_PART_LENGTH);
}

async function redirectToApp(dependencies: Dependencies, request: Request, response: Response): Promise<void> {
  response.redirect(await receiveLoginRedirect(dependencies, request.query));
}

/** Deauthorization and data deletion have the same effect. Meta reads the response only for the latter. */
async function receiveRevocation(dependencies: Dependencies, request: Request, response: Response): Promise<void> {
  const { settings, clock } = dependencies;
  const form = formSchema.safeParse(request.body).data;
  const payload = form && settings.META_APP_ID && parseSignedRequest(form.signed_request, settings.META_APP_SECRET);
  if (!payload) return void response.sendStatus(401);
  await revokeLogin(dependencies, payload.user_id, payload.issued_at ?? clock.now());
  const code = createConfirmationCode(settings, randomBytes(CODE_PART_LENGTH / 2).toString('hex'));
  response.json({ url: `${settings.FUNCTIONS_URL}/metaCallback/data-deletion?code=${code}`, confirmation_code: code });
}

async function showDeletionStatus({ settings }: Dependencies, request: Request, response: Response): Promise<void> {
  const code = z.string().catch('').parse(request.query.code);
  const isIssued = isSameSecret(code, createConfirmationCode(settings, code.slice(0, CODE_PART_LENGTH)));
  if (isIssued) response.type('text/plain').send(DELETION_STATUS);
  else response.sendStatus(404);
}

const ROUTES = new Map([
  ['GET /login', redirectToApp],
  ['POST /deauthorize', receiveRevocation],
  ['POST /data-deletion', receiveRevocation],
  ['GET /data-deletion', showDeletionStatus],
]);

/** The addresses that the deployment's own Meta app registers, besides `channelWebhook`. */
export const metaCallback: HttpEndpoint = {
  name: 'metaCallback',
  async handle(dependencies, request, response) {
    const handleRoute = ROUTES.get(`${request.method} ${request.path}`);
    if (!handleRoute) return void response.sendStatus(404);
    await handleRoute(dependencies, request, response.set('cache-control', 'no-store'));
  },
};
