import { expect, it } from 'vitest';
import { composeMail } from './compose-mail';

it('escapes markup in the HTML part and keeps it in the text part', () => {
  const mail = composeMail({ to: 'a@example.com', locale: 'ar', subject: 'دعوة', paragraphs: ['<b>متجر</b>'] });
  expect(mail.html).toContain('<p>&lt;b&gt;متجر&lt;/b&gt;</p>');
  expect(mail.text).toBe('<b>متجر</b>');
});

it('keeps a phone number in order in Arabic text', () => {
  const line = 'أبو علي 079 123 4567';
  const { subject, text, html } = composeMail({ to: 'a@example.com', locale: 'ar', subject: line, paragraphs: [line] });
  for (const part of [subject, text, html]) expect(part).toContain('\u2066079 123 4567\u2069');
});
