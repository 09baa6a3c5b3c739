interface AudioMetadata {
  codec: string | null;
  durationSeconds: number;
}

/** Reads the container without decoding. Null unless `bytes` hold one track, which is audio. */
export async function readAudioMetadata(bytes: Buffer): Promise<AudioMetadata | null> {
  const { ADTS, BufferSource, Input, MP3, MP4, OGG, WAVE } = await import('mediabunny');
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, OGG, WAVE, MP3, ADTS] });
  try {
    const [track, ...otherTracks] = await input.getTracks();
    if (!track?.isAudioTrack() || otherTracks.length > 0) return null;
    return { codec: await track.getCodec(), durationSeconds: Math.round(await input.computeDuration()) || 1 };
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}
