// A chunk of its own, for browsers only. Any module that it shared with the deferred chunk would join the first load.
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';

const SAMPLE_RATE = 44_100;
const BIT_RATE = 64_000;

registerAacEncoder();

/** Re-encodes any recording that the browser can decode as AAC in an unfragmented MP4. */
export async function encodeM4a(recording: ArrayBuffer): Promise<ArrayBuffer> {
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(recording);
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new AudioBufferSource({ codec: 'aac', bitrate: BIT_RATE, transform: { numberOfChannels: 1 } });
  output.addAudioTrack(source);
  await output.start();
  await source.add(audio);
  await output.finalize();
  if (!output.target.buffer) throw new Error('Output has no buffer after finalize()');
  return output.target.buffer;
}
