import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';

/** Picked and recorded files are in the app's cache directory, so their URIs stay valid after a restart. */
export async function resolveFileUri(file: OutgoingFile): Promise<string | undefined> {
  return file.uri;
}
