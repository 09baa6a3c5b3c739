import { normalizeLine, SECOND_MS, truncateText, type LinkPreview } from '@tafaddal/domain';
import { isIP } from 'node:net';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { FetchedResource } from '@server/infrastructure/http/fetch-public-url';

const MAX_TITLE_LENGTH = 200;
const MAX_IMAGE_URL_LENGTH = 2048;
const MAX_ELEMENT_COUNT = 200;
const METADATA_ELEMENT_PATTERN = /<title[^<>]{0,200}>[^<]*<\/title>|<meta\s[^<]{0,4000}>/gi;

const FETCH_OPTIONS = {
  maxBytes: 1024 * 1024,
  truncate: true,
  timeoutMs: 5 * SECOND_MS,
  headers: { accept: 'text/html', 'accept-language': 'ar, en;q=0.8', 'user-agent': 'TafaddalBot/1.0 (link preview)' },
};

/** Keeps only the metadata elements, because parsing deeply nested markup takes quadratic time. */
async function extractMetadataHtml({ bytes, contentType }: FetchedResource): Promise<string> {
  const { decodeBuffer } = await import('encoding-sniffer');
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  const html = decodeBuffer(bytes, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' });
  return (html.match(METADATA_ELEMENT_PATTERN) ?? []).slice(0, MAX_ELEMENT_COUNT).join('');
}

/** Staff devices load the image themselves, so it must be HTTPS on a public name, which a LAN device cannot serve. */
function resolveImageUrl(reference: string | undefined, pageUrl: string): string | null {
  const url = reference ? URL.parse(reference, pageUrl) : null;
  if (url?.protocol !== 'https:' || url.href.length > MAX_IMAGE_URL_LENGTH) return null;
  return url.hostname.includes('.') && !isIP(url.hostname) ? url.href : null;
}

/** Returns null if `url` is not an HTML page with a title. */
export async function fetchLinkPreview(
  { fetchPublicUrl }: Pick<Dependencies, 'fetchPublicUrl'>,
  url: string,
): Promise<LinkPreview | null> {
  const page = await fetchPublicUrl(url, FETCH_OPTIONS);
  const html = /html/i.test(page.contentType) ? await extractMetadataHtml(page) : '';
  if (!html) return null;
  const { default: scrapeOpenGraph } = await import('open-graph-scraper');
  const { result } = await scrapeOpenGraph({ html });
  const title = truncateText(normalizeLine(result.ogTitle ?? ''), MAX_TITLE_LENGTH);
  return title ? { url, title, image: resolveImageUrl(result.ogImage?.[0]?.url, page.url) } : null;
}
