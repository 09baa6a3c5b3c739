import { find } from 'linkifyjs';

export interface TextLink {
  href: string;
  start: number;
  end: number;
}

export function findLinks(text: string): TextLink[] {
  // linkifyjs would keep Arabic punctuation and direction marks in the URL.
  const searchedText = text.replace(/[،؛؟«»\p{Bidi_Control}]/gu, ' ');
  return find(searchedText, 'url', { defaultProtocol: 'https' })
    .filter(({ href }) => /^https?:\/\//i.test(href))
    .map(({ href, start, end }) => ({ href, start, end }));
}

export function findFirstLink(text: string): string | null {
  return findLinks(text)[0]?.href ?? null;
}
