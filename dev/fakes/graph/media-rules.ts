// Written from Meta's documentation, and not from `CHANNEL_CAPABILITIES`, so that the tests compare the two.
import type { MetaChannelKind } from '@tafaddal/domain';
import { GraphError, INVALID_PARAMETER } from './graph-error';
import type { MediaFile } from './graph-store';

type MediaRules = Record<string, [mimePattern: RegExp, maxMegabytes: number]>;

const MEDIA_RULES: Record<MetaChannelKind, MediaRules> = {
  whatsapp: {
    image: [/^image\/(jpeg|png)$/, 5],
    audio: [/^audio\/(aac|amr|mp4|mpeg|ogg)$/, 16],
    document: [/^text\/plain$|^application\/(pdf|msword|vnd\.(ms-|openxmlformats))/, 100],
  },
  messenger: { image: [/^image\//, 8], audio: [/^audio\//, 25], file: [/./, 25] },
  instagram: {
    image: [/^image\/(jpeg|png)$/, 8],
    audio: [/^audio\/(aac|mp4|wav)$/, 25],
    file: [/^application\/pdf$/, 25],
  },
};

const WHATSAPP_MEDIA_ERROR_CODE = 131053;
const PNG_BIT_DEPTH_OFFSET = 24;

/** Without `type`, any type of the channel may accept `file`. */
export function assertMediaAccepted(kind: MetaChannelKind, { mime, bytes }: MediaFile, type?: string): void {
  const isAccepted = Object.entries(MEDIA_RULES[kind]).some(
    ([ruleType, [mimePattern, maxMegabytes]]) =>
      ruleType === (type ?? ruleType) && mimePattern.test(mime) && bytes.length <= maxMegabytes * 2 ** 20,
  );
  if (!isAccepted) {
    throw new GraphError(INVALID_PARAMETER, `mime=${mime} with byteCount=${bytes.length} is unsupported`);
  }
}

/** WhatsApp accepts the send of a fragmented or non-AAC MP4 and of a PNG that is not 8-bit, then reports this code. */
export function findWhatsAppMediaError({ mime, bytes }: MediaFile): number | undefined {
  const isInvalidAudio = mime === 'audio/mp4' && (bytes.includes('mvex') || !bytes.includes('mp4a'));
  const isInvalidImage = mime === 'image/png' && bytes[PNG_BIT_DEPTH_OFFSET] !== 8;
  return isInvalidAudio || isInvalidImage ? WHATSAPP_MEDIA_ERROR_CODE : undefined;
}
