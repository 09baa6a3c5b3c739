import { lookup } from 'node:dns/promises';
import type { fetch, Response } from 'undici';
import { FetchError } from './fetch-error';
import { createPublicAgent, isPublicAddress, type AddressPolicy } from './public-agent';

interface FetchOptions {
  /** Counted after decompression. */
  maxBytes: number;
  /** Covers all redirects and the body. */
  timeoutMs: number;
  /** Returns the first `maxBytes` of a longer body instead of throwing. */
  truncate?: boolean;
  /** `authorization` is not forwarded by a redirect to another origin. */
  headers?: Record<string, string>;
  /** An origin from the deployment's settings, which need not be public. */
  trustedOrigin?: string;
}

export interface FetchedResource {
  /** The URL after redirects. */
  url: string;
  contentType: string;
  bytes: Buffer;
}

interface Network extends AddressPolicy {
  fetch: typeof fetch;
}

export const PUBLIC_NETWORK: Network = {
  fetch: async (url, init) => (await import('undici')).fetch(url, init),
  resolveHost: (hostname) => lookup(hostname, { all: true }),
  isAllowedAddress: isPublicAddress,
};

async function readBody(response: Response, { maxBytes, truncate }: FetchOptions): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  // The caller destroys the connection, so an early exit need not wait for the stream to cancel.
  for await (const chunk of response.body?.values({ preventCancel: true }) ?? []) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount <= maxBytes) continue;
    if (truncate) break;
    throw new FetchError('too_large', `Response body exceeds maxBytes=${maxBytes}`);
  }
  return Buffer.concat(chunks).subarray(0, maxBytes);
}

function toFetchError(error: unknown, hostname: string): FetchError {
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  if (cause instanceof FetchError) return cause;
  const { code, name } = cause as NodeJS.ErrnoException;
  return new FetchError('transient', `Request to hostname=${hostname} failed with name=${name} code=${code}`);
}

/** Gets a `url` that an outsider chose, connecting only to public addresses. Every failure is a `FetchError`. */
export async function fetchPublicUrl(
  url: string,
  options: FetchOptions,
  network: Network = PUBLIC_NETWORK,
): Promise<FetchedResource> {
  const target = URL.parse(url);
  if (!target || !/^https?:$/.test(target.protocol) || target.username || target.password) {
    throw new FetchError('forbidden_url', 'url must be an HTTP(S) URL without credentials');
  }
  const dispatcher = await createPublicAgent(network, options.trustedOrigin);
  try {
    const signal = AbortSignal.timeout(options.timeoutMs);
    const response = await network.fetch(target, { dispatcher, signal, headers: options.headers });
    if (!response.ok) {
      const failure = response.status === 429 || response.status >= 500 ? 'transient' : 'rejected';
      throw new FetchError(failure, `hostname=${target.hostname} responded with status=${response.status}`);
    }
    const bytes = await readBody(response, options);
    return { url: response.url, contentType: response.headers.get('content-type') ?? '', bytes };
  } catch (error) {
    throw toFetchError(error, target.hostname);
  } finally {
    await dispatcher.destroy();
  }
}
