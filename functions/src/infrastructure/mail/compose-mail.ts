import { isolateDigitGroups, lightColors, type Locale } from '@tafaddal/domain';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

const PRODUCT_NAMES: Record<Locale, string> = { ar: 'تفضّل', en: 'Tafaddal' };

interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  paragraphs: string[];
  code?: string;
  link?: { label: string; url: string };
  footnote?: string;
}

/** Renders `content` as plain text and HTML. Every field is treated as text. */
export function composeMail(content: MailContent): Mail {
  const { to, locale, code, link, footnote } = content;
  const subject = isolateDigitGroups(content.subject);
  const paragraphs = content.paragraphs.map(isolateDigitGroups);
  const blocks = [
    `<p style="font-size:22px;font-weight:600;color:${lightColors.brand}">${PRODUCT_NAMES[locale]}</p>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    code && `<p style="font-size:32px;font-weight:600;letter-spacing:6px">${escapeHtml(code)}</p>`,
    link &&
      `<p><a href="${escapeHtml(link.url)}" style="display:inline-block;padding:12px 24px;border-radius:8px;` +
        `background:${lightColors.brand};color:${lightColors.onBrand};text-decoration:none">${escapeHtml(link.label)}</a></p>`,
    footnote && `<p style="font-size:13px;color:${lightColors.textMuted}">${escapeHtml(footnote)}</p>`,
  ];
  return {
    to,
    subject,
    text: [...paragraphs, code, link && `${link.label}: ${link.url}`, footnote].filter(Boolean).join('\n\n'),
    html:
      `<div lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}" ` +
      `style="max-width:480px;margin:auto;font:16px/1.7 Tahoma,sans-serif">${blocks.filter(Boolean).join('')}</div>`,
  };
}
