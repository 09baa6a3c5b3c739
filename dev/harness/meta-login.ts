/** Follows the redirect of Meta's dialog to `metaCallback`, and returns the ticket or the failure that the app receives. */
export async function readLoginResult(redirectUrl: string): Promise<string> {
  const response = await fetch(redirectUrl, { redirect: 'manual' });
  const location = response.headers.get('location');
  if (!location) throw new Error(`metaCallback returned status=${response.status} without a location header`);
  return new URL(location).pathname.split('/').at(-1) ?? '';
}
