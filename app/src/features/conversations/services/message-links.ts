import { find } from 'linkifyjs';

interface TextSegment {
  text: string;
  url?: string;
}

// linkifyjs builds its scanner on the first call, which most messages never need.
const POSSIBLE_LINK = /\S\.\p{L}|:\/\//u;

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Splits `text` into plain segments and http(s) links. Any other scheme stays plain text. */
export function splitLinks(text: string): TextSegment[] {
  // linkifyjs would include trailing Arabic punctuation and direction marks in a link.
  const searchText = text.replace(/[،؛؟\p{Bidi_Control}]/gu, ' ');
  const links = POSSIBLE_LINK.test(text) ? find(searchText, 'url', { defaultProtocol: 'https' }) : [];
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, value, href } of links.filter((link) => isWebUrl(link.href))) {
    segments.push({ text: text.slice(offset, start) }, { text: value, url: href });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}
