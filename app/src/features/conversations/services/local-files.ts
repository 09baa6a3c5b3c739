import type { Attachment } from '@tafaddal/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getAttachmentFileName } from './attachment-file-name';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'attachments');
}

/** Returns the URI of a local copy of `bytes`. */
export function writeLocalFile(attachment: Attachment, bytes: ArrayBuffer): string {
  const file = new File(getDownloadDirectory(), attachment.id, getAttachmentFileName(attachment));
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export function deleteLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function deleteAllLocalFiles(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

export function openLocalFile(uri: string, attachment: Attachment): Promise<void> {
  return shareAsync(uri, { mimeType: attachment.mime });
}
