import type { EncodedFile } from '@tafaddal/domain';
import { fromByteArray } from 'base64-js';

export async function readFileAsBase64(uri: string): Promise<string> {
  return fromByteArray(new Uint8Array(await readFileBytes(uri)));
}

export async function saveFile({ fileName, contentBase64 }: EncodedFile): Promise<void> {
  const href = `data:application/octet-stream;base64,${contentBase64}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export async function readFileBytes(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}
