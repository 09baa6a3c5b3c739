import {
  CHANNEL_CAPABILITIES,
  isolateDigitGroups,
  type Attachment,
  type ChannelKind,
  type Message,
} from '@tafaddal/domain';
import { getAttachmentStore } from '@server/features/attachments/attachment-store';
import type { MessagePart } from '@server/infrastructure/channels/channel-adapter';
import { splitText } from '@server/infrastructure/channels/split-text';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';

/** A `MessagePart` whose photo has not been read yet. */
type PlannedPart =
  Exclude<MessagePart, { type: 'photo' }> | { type: 'photo'; attachment: Attachment; caption?: string };

/** A line that contains the delimiter stays plain, because the channel would end the bold text there. */
function formatText({ text, boldLines = [] }: Message, kind: ChannelKind): string {
  const { boldDelimiter } = CHANNEL_CAPABILITIES[kind];
  if (!boldDelimiter) return text;
  return text.replace(/[^\n]+/g, (line) =>
    boldLines.includes(line) && !line.includes(boldDelimiter) ? boldDelimiter + line.trim() + boldDelimiter : line,
  );
}

/** The same message always gives the same parts, so that a later attempt can resume by index. */
function planMessageParts(message: Message, kind: ChannelKind): PlannedPart[] {
  const { template, attachments } = message;
  if (template) {
    const parameters = template.parameters.map(isolateDigitGroups);
    return [{ type: 'template', template: { ...template, parameters } }];
  }
  const text = isolateDigitGroups(formatText(message, kind));
  const { media, textLimit } = CHANNEL_CAPABILITIES[kind];
  const isCaption = attachments.length > 0 && text !== '' && text.length <= (media.photo?.maxCaptionLength ?? 0);
  const photoParts = attachments.map((attachment, index): PlannedPart => ({
    type: 'photo',
    attachment,
    caption: isCaption && index === attachments.length - 1 ? text : undefined,
  }));
  const texts = isCaption ? [] : splitText(text, textLimit);
  return [...photoParts, ...texts.map((partText): PlannedPart => ({ type: 'text', text: partText }))];
}

/** The parts that the provider has not accepted yet. `index` and `isLast` refer to the whole message. */
export function listPendingParts(
  message: Message,
  kind: ChannelKind,
): { part: PlannedPart; index: number; isLast: boolean }[] {
  return planMessageParts(message, kind)
    .map((part, index, parts) => ({ part, index, isLast: index === parts.length - 1 }))
    .filter(({ index }) => !message.externalIds?.[index]);
}

export async function loadMessagePart(message: Stored<Message>, part: PlannedPart): Promise<MessagePart> {
  if (part.type !== 'photo') return part;
  const { attachment, caption } = part;
  const store = getAttachmentStore(getParentProjectRef(message.ref));
  const bytes = await store.readBytes(await store.requireRecord(attachment.id, message.conversationId));
  return { type: 'photo', file: { bytes, mime: attachment.mime }, caption };
}
