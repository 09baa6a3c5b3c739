import ipaddr from 'ipaddr.js';
import type { IncomingMessage } from 'node:http';

const IPV6_PREFIX_BYTES = 8;

/**
 * The caller's address for rate limiting. Google's front end appends it to X-Forwarded-For, so only the last entry is
 * trusted. An IPv6 subscriber controls a whole /64, which counts as one address.
 */
export function getClientIp(request: Pick<IncomingMessage, 'headers' | 'socket'>): string {
  const forwardedAddress = request.headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  const text = forwardedAddress ?? request.socket.remoteAddress ?? '';
  return ipaddr.isValid(text) ? ipaddr.process(text).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.') : 'unknown';
}
