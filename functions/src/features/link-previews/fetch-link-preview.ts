import { normalizeLine, SECOND_MS, truncateText, type LinkPreview } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { FetchError } from '@server/infrastructure/http/fetch-error';
import type { FetchedResource } from '@server/infrastructure/http/fetch-public-url';
import { createThumbnail } from './create-thumbnail';

const MAX_TITLE_LENGTH = 200;
const MAX_ELEMENT_COUNT = 200;
const METADATA_ELEMENT_PATTERN = /<title[^<>]{0,200}>[^<]*<\/title>|<meta\s[^<]{0,4000}>/gi;

const FETCH_LIMITS = { maxBytes: 1024 * 1024, timeoutMs: 5 * SECOND_MS };
const HEADERS = { 'accept-language': 'ar, en;q=0.8', 'user-agent': 'TafaddalBot/1.0 (link preview)' };
const PAGE_OPTIONS = { ...FETCH_LIMITS, truncate: true, headers: { ...HEADERS, accept: 'text/html' } };
const IMAGE_OPTIONS = { ...FETCH_LIMITS, headers: { ...HEADERS, accept: 'image/webp, image/*' } };

type Fetcher = Pick<Dependencies, 'fetchPublicUrl'>;

/** Keeps only the metadata elements, because parsing deeply nested markup takes quadratic time. */
async function extractMetadataHtml({ bytes, contentType }: FetchedResource): Promise<string> {
  const { decodeBuffer } = await import('encoding-sniffer');
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  const html = decodeBuffer(bytes, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' });
  return (html.match(METADATA_ELEMENT_PATTERN) ?? []).slice(0, MAX_ELEMENT_COUNT).join('');
}

async function fetchThumbnail({ fetchPublicUrl }: Fetcher, imageUrl: URL): Promise<string | null> {
  try {
    return await createThumbnail((await fetchPublicUrl(imageUrl.href, IMAGE_OPTIONS)).bytes);
  } catch (error) {
    if (!(error instanceof FetchError)) logger.warn('Linked image could not be decoded', { cause: String(error) });
    return null;
  }
}

/** Returns null if `url` is not an HTML page with a title. */
export async function fetchLinkPreview(fetcher: Fetcher, url: string): Promise<LinkPreview | null> {
  const page = await fetcher.fetchPublicUrl(url, PAGE_OPTIONS);
  const html = /html/i.test(page.contentType) ? await extractMetadataHtml(page) : '';
  if (!html) return null;
  const { default: scrapeOpenGraph } = await import('open-graph-scraper');
  const { result } = await scrapeOpenGraph({ html });
  const title = truncateText(normalizeLine(result.ogTitle ?? ''), MAX_TITLE_LENGTH);
  if (!title) return null;
  const imageUrl = result.ogImage?.[0] && URL.parse(result.ogImage[0].url, page.url);
  return { url, title, image: imageUrl ? await fetchThumbnail(fetcher, imageUrl) : null };
}
