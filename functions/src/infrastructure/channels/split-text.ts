import type { TextLimit } from '@tafaddal/domain';

const graphemeSegmenter = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

function measureText(text: string, { unit }: TextLimit): number {
  return unit === 'bytes' ? Buffer.byteLength(text) : text.length;
}

/** Yields graphemes. One that exceeds `limit` by itself is yielded as its code points. */
function* iterateSegments(text: string, limit: TextLimit): Generator<string> {
  for (const { segment } of graphemeSegmenter.segment(text)) {
    if (measureText(segment, limit) <= limit.maxSize) yield segment;
    else yield* segment;
  }
}

/** Prefers a line break, then a space outside an isolated number, unless that would leave the part less than half full. */
function findSplitIndex(text: string, limit: TextLimit): number {
  let [size, endIndex, lineIndex, wordIndex] = [0, 0, 0, 0];
  let isIsolated = false;
  for (const segment of iterateSegments(text, limit)) {
    isIsolated = segment === '\u2066' || (isIsolated && segment !== '\u2069');
    if (segment.endsWith('\n')) lineIndex = endIndex;
    if (segment.trim() === '' && !isIsolated) wordIndex = endIndex;
    size += measureText(segment, limit);
    if (size > limit.maxSize) break;
    endIndex += segment.length;
  }
  return [lineIndex, wordIndex].find((index) => index >= endIndex / 2) ?? endIndex;
}

/** Splits `text` into non-empty parts within `limit`. Only whitespace between two parts is lost. */
export function splitText(text: string, limit: TextLimit): string[] {
  const parts: string[] = [];
  let remainder = text.trim();
  while (measureText(remainder, limit) > limit.maxSize) {
    const splitIndex = findSplitIndex(remainder, limit);
    parts.push(remainder.slice(0, splitIndex).trimEnd());
    remainder = remainder.slice(splitIndex).trimStart();
  }
  return remainder ? [...parts, remainder] : parts;
}
