import { find } from 'linkifyjs';

export interface TextLink {
  href: string;
  start: number;
  end: number;
}

// linkifyjs builds its scanner on the first call, which most messages never need.
const POSSIBLE_LINK = /\S\.\p{L}|:\/\//u;

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** The http(s) links in `text`. Any other scheme is plain text. */
export function findLinks(text: string): TextLink[] {
  if (!POSSIBLE_LINK.test(text)) return [];
  // linkifyjs would keep Arabic punctuation and direction marks in the URL.
  const searchedText = text.replace(/[،؛؟«»\p{Bidi_Control}]/gu, ' ');
  return find(searchedText, 'url', { defaultProtocol: 'https' })
    .filter(({ href }) => isWebUrl(href))
    .map(({ href, start, end }) => ({ href, start, end }));
}

export function findFirstLink(text: string): string | null {
  return findLinks(text)[0]?.href ?? null;
}
