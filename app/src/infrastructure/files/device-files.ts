import type { EncodedFile } from '@tafaddal/domain';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function readFileAsBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export async function saveFile({ fileName, contentBase64 }: EncodedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(contentBase64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: file.type });
}

export async function readFileBytes(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
