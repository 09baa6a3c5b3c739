const PUSH_HOSTS = ['fcm.googleapis.com', 'jmt17.google.com', 'updates.push.services.mozilla.com'];
const PUSH_HOST_SUFFIXES = ['.notify.windows.com', '.push.apple.com'];

/** A client supplies `endpoint`, so without this check it could make the server post to any address. */
export function isKnownPushEndpoint({ protocol, host, username, password }: URL): boolean {
  if (protocol !== 'https:' || username || password) return false;
  return PUSH_HOSTS.includes(host) || PUSH_HOST_SUFFIXES.some((suffix) => host.endsWith(suffix));
}
