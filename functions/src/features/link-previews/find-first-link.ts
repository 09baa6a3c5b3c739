import { removeInvisibleCharacters } from '@tafaddal/domain';
import { find } from 'linkifyjs';

export function findFirstLink(text: string): string | null {
  // linkifyjs would keep Arabic punctuation and direction marks in the URL.
  const links = find(removeInvisibleCharacters(text).replace(/[،؛؟«»]/g, ' '), 'url', { defaultProtocol: 'https' });
  return links.find(({ href }) => /^https?:\/\//i.test(href))?.href ?? null;
}
