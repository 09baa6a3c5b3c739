import ipaddr from 'ipaddr.js';
import type { LookupAddress } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import type { Agent } from 'undici';
import { FetchError } from './fetch-error';

export interface AddressPolicy {
  resolveHost(hostname: string): Promise<LookupAddress[]>;
  isAllowedAddress(address: string): boolean;
}

const IPV6_GLOBAL_UNICAST = ipaddr.IPv6.parseCIDR('2000::/3');
// ipaddr.js 1.9 classifies the benchmarking range as unicast.
const IPV4_BENCHMARKING = ipaddr.IPv4.parseCIDR('198.18.0.0/15');

export function isPublicAddress(text: string): boolean {
  if (!ipaddr.isValid(text)) return false;
  const address = ipaddr.process(text);
  if (address.range() !== 'unicast') return false;
  return address instanceof ipaddr.IPv6 ? address.match(IPV6_GLOBAL_UNICAST) : !address.match(IPV4_BENCHMARKING);
}

function createForbiddenHostError(hostname: string): FetchError {
  return new FetchError('forbidden_url', `hostname=${hostname} is not a public address`);
}

function createLookup({ resolveHost, isAllowedAddress }: AddressPolicy): LookupFunction {
  return (hostname, options, callback) => {
    resolveHost(hostname).then(
      (addresses) => {
        const [first] = addresses;
        const isAllowed = first && addresses.every(({ address }) => isAllowedAddress(address));
        if (!isAllowed) callback(createForbiddenHostError(hostname), []);
        else callback(null, options.all ? addresses : first.address, first.family);
      },
      (error: Error) => callback(error, []),
    );
  };
}

/** Checks the address of each socket as it connects, which covers redirects and DNS rebinding. */
export async function createPublicAgent(policy: AddressPolicy, trustedOrigin?: string): Promise<Agent> {
  const undici = await import('undici');
  const connectTrusted = undici.buildConnector({});
  const connectPublic = undici.buildConnector({ lookup: createLookup(policy) });
  return new undici.Agent({
    connect(options, callback) {
      const { protocol, host, hostname } = options;
      if (`${protocol}//${host}` === trustedOrigin) return connectTrusted(options, callback);
      // Node does not call `lookup` for an IP literal.
      if (isIP(hostname) && !policy.isAllowedAddress(hostname)) {
        return callback(createForbiddenHostError(hostname), null);
      }
      return connectPublic(options, callback);
    },
  });
}
