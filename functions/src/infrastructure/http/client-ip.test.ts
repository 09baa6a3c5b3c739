import { expect, it } from 'vitest';
import { getClientIp } from './client-ip';

const getIpForHeader = (header, TRUSTED_PROXY_COUNT = 0) =>
  getClientIp(
    { headers: { 'x-forwarded-for': header }, socket: { remoteAddress: '::ffff:192.0.2.1' } },
    { TRUSTED_PROXY_COUNT },
  );

it('ignores X-Forwarded-For entries that the caller set', () => {
  expect(getIpForHeader('198.51.100.7, 203.0.113.9')).toBe('203.0.113.9');
});

it('skips the trusted proxies', () => {
  expect(getIpForHeader('198.51.100.7, 203.0.113.9, 192.0.2.50', 1)).toBe('203.0.113.9');
});

it('uses the socket address without a proxy', () => {
  expect(getIpForHeader(undefined)).toBe('192.0.2.1');
});

it('counts an IPv6 /64 as one address', () => {
  expect(getIpForHeader('2001:db8:0:1::1')).toBe(getIpForHeader('2001:db8:0:1:ffff::2'));
  expect(getIpForHeader('2001:db8:0:1::1')).not.toBe(getIpForHeader('2001:db8:0:2::1'));
});
