import type { EncodedFile } from '@tafaddal/domain';
import { fromByteArray } from 'base64-js';

export async function readFileAsBase64(uri: string): Promise<string> {
  return fromByteArray(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
}

export async function saveFile({ fileName, contentBase64 }: EncodedFile): Promise<void> {
  const href = `data:application/octet-stream;base64,${contentBase64}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
