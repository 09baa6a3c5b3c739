const BINARY_MIME = 'application/octet-stream';

/**
 * The type of `bytes` by their content, and never one that a browser renders as a page. `declaredMime` only tells
 * audio from video, which share containers.
 */
export async function sniffMime(bytes: Buffer, declaredMime = ''): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type/core');
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mime = fileType?.mime.split(';')[0];
  if (!mime || /[/+](xml|html)$/.test(mime)) return BINARY_MIME;
  return declaredMime.startsWith('audio/') ? mime.replace(/^video\//, 'audio/') : mime;
}
