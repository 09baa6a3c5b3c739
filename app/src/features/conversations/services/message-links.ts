import { findLinks } from '@tafaddal/domain';

interface TextSegment {
  text: string;
  url?: string;
}

export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, href } of findLinks(text)) {
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), url: href });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}
