import { VOICE_REPLY_MIME } from '@tafaddal/domain';
import { readFileBytes } from '@/infrastructure/files/device-files';

/** Chromium and Firefox record Opus, and Safari a fragmented MP4. WhatsApp and Instagram refuse these. */
export async function convertRecording(uri: string): Promise<string> {
  const { encodeM4a } = await import('./encode-m4a');
  const bytes = await encodeM4a(await readFileBytes(uri));
  URL.revokeObjectURL(uri);
  return URL.createObjectURL(new Blob([bytes], { type: VOICE_REPLY_MIME }));
}
