import {
  findMediaRefusal,
  getMediaType,
  isolateText,
  LIMITS,
  type ChannelKind,
  type MediaRefusal,
} from '@tafaddal/domain';
import { createId } from '@/infrastructure/api/create-id';
import { i18n } from '@/infrastructure/i18n/i18n';
import type { OutgoingFile } from './outgoing-file';
import type { PickedFile } from './pick-files';
import { resizePhoto } from './resize-photo';

function getRefusalText(reason: MediaRefusal | 'photo_unreadable', fileName: string): string {
  const megabytes = LIMITS.outgoingAttachmentBytes / 2 ** 20;
  return i18n.t(`attachments:picker.${reason}`, { name: isolateText(fileName), megabytes });
}

/** Resizes a photo, and checks any other file against the channel. A null `channelKind` means any channel. */
export async function prepareFile(
  { uri, name, mimeType: mime = '', size = 0 }: PickedFile,
  channelKind: ChannelKind | null,
): Promise<{ file?: OutgoingFile; refusalText?: string }> {
  const attachmentId = createId();
  if (getMediaType(mime) === 'image') {
    return resizePhoto({ uri, mime }).then(
      (photo) => ({ file: { attachmentId, ...photo } }),
      () => ({ refusalText: getRefusalText('photo_unreadable', name) }),
    );
  }
  const refusal = findMediaRefusal(channelKind, { mime, byteCount: size });
  return refusal
    ? { refusalText: getRefusalText(refusal, name) }
    : { file: { attachmentId, uri, mime, fileName: name } };
}
