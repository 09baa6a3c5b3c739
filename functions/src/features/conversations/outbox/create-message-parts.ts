import type { Attachment, Message } from '@tafaddal/domain';
import type { ChannelAdapter, MessagePart, MediaFile } from '../../../infrastructure/channels/channel-adapter';
import { splitText } from '../../../infrastructure/channels/split-text';
import { getParentProjectRef } from '../../../infrastructure/firestore/collections';
import type { Stored } from '../../../infrastructure/firestore/read';
import { getAttachmentStore } from '../../attachments/attachment-store';

async function readFile(message: Stored<Message>, { id, mime }: Attachment): Promise<MediaFile> {
  const store = getAttachmentStore(getParentProjectRef(message.ref));
  const bytes = await store.readBytes(await store.requireRecord(id, message.conversationId));
  return { bytes, mime };
}

/** The same message always gives the same parts, so that a later attempt can resume by index. */
export async function createMessageParts(message: Stored<Message>, adapter: ChannelAdapter): Promise<MessagePart[]> {
  if (message.template) return [{ type: 'template', template: message.template }];
  const files = await Promise.all(message.attachments.map((attachment) => readFile(message, attachment)));
  const isCaption = files.length > 0 && message.text !== '' && message.text.length <= (adapter.maxCaptionLength ?? 0);
  const photoParts = files.map((file, index): MessagePart => ({
    type: 'photo',
    file,
    caption: isCaption && index === files.length - 1 ? message.text : undefined,
  }));
  const texts = isCaption ? [] : splitText(message.text, adapter.textLimit);
  return [...photoParts, ...texts.map((text): MessagePart => ({ type: 'text', text }))];
}
