import { expect, it } from 'vitest';
import { splitLinks } from './message-links';

it('finds a link without a scheme inside Arabic text', () => {
  expect(splitLinks('شوف example.com/menu لو سمحت')).toEqual([
    { text: 'شوف ' },
    { text: 'example.com/menu', url: 'https://example.com/menu' },
    { text: ' لو سمحت' },
  ]);
});

it.each(['،', '؟', '؛', '.'])('leaves the trailing punctuation %s out of a link', (punctuation) => {
  expect(splitLinks(`https://example.com/a${punctuation}`)).toEqual([
    { text: 'https://example.com/a', url: 'https://example.com/a' },
    { text: punctuation },
  ]);
});

it.each(['javascript://alert(1)', 'file:///etc/hosts', 'السعر 2.50 دينار'])('keeps %s as text', (text) => {
  expect(splitLinks(text)).toEqual([{ text }]);
});
