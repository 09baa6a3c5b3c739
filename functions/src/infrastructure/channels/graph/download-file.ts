import { LIMITS, MINUTE_MS } from '@tafaddal/domain';
import { FetchError } from '@server/infrastructure/http/fetch-error';
import { fetchPublicUrl } from '@server/infrastructure/http/fetch-public-url';
import type { MediaDownload } from '../channel-adapter';
import { ProviderError } from '../provider-error';
import type { GraphClient } from './graph-client';

export async function downloadFile(
  graph: GraphClient,
  url: string,
  headers?: Record<string, string>,
): Promise<MediaDownload> {
  try {
    const { bytes, contentType } = await fetchPublicUrl(url, {
      maxBytes: LIMITS.incomingAttachmentBytes,
      timeoutMs: MINUTE_MS,
      trustedOrigin: graph.origin,
      // Meta's media hosts answer undici's default agent with an error page.
      headers: { 'user-agent': 'Tafaddal/2', ...headers },
    });
    return { state: 'stored', bytes, mime: contentType };
  } catch (error) {
    if (!(error instanceof FetchError)) throw error;
    if (error.failure === 'transient') throw new ProviderError('provider_unavailable', error.message);
    return { state: error.failure === 'too_large' ? 'too_large' : 'unavailable' };
  }
}
