import {
  CHANNEL_CAPABILITIES,
  getMediaType,
  isolateDigitGroups,
  type Attachment,
  type ChannelKind,
  type Message,
} from '@tafaddal/domain';
import { getAttachmentStore } from '@server/features/attachments/attachment-store';
import { createSignedUrl } from '@server/features/attachments/attachment-urls';
import type { MessagePart } from '@server/infrastructure/channels/channel-adapter';
import { splitText } from '@server/infrastructure/channels/split-text';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';

type MediaPart = Extract<MessagePart, { type: 'media' }>;
type PlannedPart = Exclude<MessagePart, MediaPart> | (Omit<MediaPart, 'file'> & { attachment: Attachment });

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
  const lastAttachment = attachments.at(-1);
  const lastCapability = lastAttachment && media[getMediaType(lastAttachment.mime)];
  const isCaption = text !== '' && text.length <= (lastCapability?.maxCaptionLength ?? 0);
  const mediaParts = attachments.map((attachment): PlannedPart => ({
    type: 'media',
    mediaType: getMediaType(attachment.mime),
    attachment,
    caption: isCaption && attachment === lastAttachment ? text : undefined,
  }));
  const texts = isCaption ? [] : splitText(text, textLimit);
  return [...mediaParts, ...texts.map((partText): PlannedPart => ({ type: 'text', text: partText }))];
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

export function resolveMessagePart(
  dependencies: Dependencies,
  { ref, conversationId }: Stored<Message>,
  part: PlannedPart,
): MessagePart {
  if (part.type !== 'media') return part;
  const { id: attachmentId, mime, fileName } = part.attachment;
  const projectRef = getParentProjectRef(ref);
  const store = getAttachmentStore(projectRef);
  const signedUrl = createSignedUrl(dependencies, { projectId: projectRef.id, conversationId, attachmentId });
  const readBytes = async (): Promise<Buffer> =>
    store.readBytes(await store.requireRecord(attachmentId, conversationId));
  return { ...part, file: { mime, fileName, signedUrl, readBytes } };
}
