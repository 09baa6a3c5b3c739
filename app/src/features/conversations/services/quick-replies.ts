import {
  createTextSearch,
  findMediaRefusal,
  getArabicText,
  normalizeText,
  type Attachment,
  type FaqEntry,
  type SavedReply,
  type WithId,
} from '@tafaddal/domain';
import type { ReplyTarget } from './drafts.store';
import { getGivenName } from './given-name';

const NAME_VARIABLE = /((?:(?:^| )يا)? ?)\{+ ?(?:name|ال[اإ]سم) ?\}+/gi;

/** A saved reply or an FAQ answer, as one customer would receive it. */
export interface QuickReply {
  key: string;
  source: 'savedReply' | 'faq';
  title: string;
  text: string;
  attachment: Attachment | null;
  /** False if the channel does not take `attachment`. */
  isSendable: boolean;
}

/** Without a name, or with one that has no letters, the variable is removed with the space and «يا» before it. */
export function fillCustomerName(text: string, customerName: string | null | undefined): string {
  const name = getGivenName(/\p{L}.*/u.exec(customerName ?? '')?.[0] ?? '');
  const filledText = text.replace(NAME_VARIABLE, (_match, vocative: string) => (name ? vocative + name : ''));
  return filledText === text ? text : filledText.replace(/^[\s,،]+/, '');
}

/** Ranks an exact shortcut first, then the shortcuts that start with the query, then other replies, then the FAQ. */
export function createQuickReplySearch(
  savedReplies: WithId<SavedReply>[],
  faqEntries: WithId<FaqEntry>[],
  { customerName, channelKind }: Pick<ReplyTarget, 'customerName' | 'channelKind'>,
): (query: string) => QuickReply[] {
  const replies = [
    ...savedReplies.map(({ id, shortcut, text, attachment }): QuickReply => ({
      key: `savedReply/${id}`,
      source: 'savedReply',
      title: shortcut,
      text: fillCustomerName(text, customerName),
      attachment,
      isSendable: !attachment || !findMediaRefusal(channelKind, { ...attachment, byteCount: 0 }),
    })),
    ...faqEntries.flatMap((entry) => {
      const arabicText = getArabicText(entry);
      const versions = arabicText && arabicText.answer !== entry.answer ? [arabicText, entry] : [entry];
      return versions.map(({ question, answer }, index): QuickReply => ({
        key: `faq/${entry.id}/${index}`,
        source: 'faq',
        title: question,
        text: answer,
        attachment: null,
        isSendable: true,
      }));
    }),
  ];
  const searchReplies = createTextSearch(replies, ({ title, text }) => `${title} ${text}`);
  return (query) => {
    const prefix = normalizeText(query).replace(/^\//, '');
    function getRank({ source, title }: QuickReply): number {
      if (source === 'faq') return 0;
      const shortcut = normalizeText(title);
      return Number(shortcut.startsWith(prefix)) + Number(shortcut === prefix);
    }
    return searchReplies(prefix).sort((first, second) => getRank(second) - getRank(first));
  };
}
