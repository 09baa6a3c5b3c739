import type { Attachment } from '@tafaddal/domain';

const EXTENSIONS: Record<string, string> = { 'audio/mpeg': 'mp3', 'audio/mp4': 'm4a', 'text/plain': 'txt' };

/** A single path segment. Without a name it is derived from the type, because players select a decoder by extension. */
export function getAttachmentFileName({ fileName, mime }: Pick<Attachment, 'fileName' | 'mime'>): string {
  const [type, subtype] = mime.split(/[/;+]/);
  const name = fileName || `${type}.${EXTENSIONS[`${type}/${subtype}`] ?? subtype}`;
  return name.replace(/[^\p{L}\p{N} ._()-]|^\.+/gu, '_').slice(-100);
}
