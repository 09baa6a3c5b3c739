import ipaddr from 'ipaddr.js';
import type { IncomingMessage } from 'node:http';
import type { Settings } from '../settings';

const IPV6_PREFIX_BYTES = 8;

export function getForwardedAddresses({ headers }: Pick<IncomingMessage, 'headers'>): string[] {
  return (
    headers['x-forwarded-for']
      ?.toString()
      .split(',')
      .map((address) => address.trim()) ?? []
  );
}

/**
 * The caller's address for rate limiting. In X-Forwarded-For it is followed by `TRUSTED_PROXY_COUNT` proxies, and the
 * caller controls the entries before it. An IPv6 subscriber controls a whole /64, which counts as one address.
 */
export function getClientIp(
  request: Pick<IncomingMessage, 'headers' | 'socket'>,
  { TRUSTED_PROXY_COUNT }: Pick<Settings, 'TRUSTED_PROXY_COUNT'>,
): string {
  const forwardedAddress = getForwardedAddresses(request).at(-1 - TRUSTED_PROXY_COUNT);
  const text = forwardedAddress ?? request.socket.remoteAddress ?? '';
  return ipaddr.isValid(text) ? ipaddr.process(text).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.') : 'unknown';
}
