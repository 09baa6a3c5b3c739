import { createHmac } from 'node:crypto';
import { FAKE_META_APP } from '../fakes/graph/meta-app';

/** Follows the redirect of Meta's dialog to `metaCallback`, and returns the ticket or the failure that the app receives. */
export async function readLoginResult(redirectUrl: string): Promise<string> {
  const response = await fetch(redirectUrl, { redirect: 'manual' });
  const location = response.headers.get('location');
  if (!location) throw new Error(`metaCallback returned status=${response.status} without a location header`);
  return new URL(location).pathname.split('/').at(-1) ?? '';
}

/** Posts `payload` as Meta does to a deauthorization or data deletion URL. */
export function postSignedRequest(
  url: string,
  payload: object,
  appSecret = FAKE_META_APP.META_APP_SECRET,
): Promise<Response> {
  const encodedPayload = Buffer.from(JSON.stringify(payload)).toString('base64url');
  const signature = createHmac('sha256', appSecret).update(encodedPayload).digest('base64url');
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ signed_request: `${signature}.${encodedPayload}` }),
  });
}
