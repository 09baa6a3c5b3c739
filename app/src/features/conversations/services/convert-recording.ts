/** Returns the URI of a `VOICE_REPLY_MIME` file. A phone records one directly. */
export async function convertRecording(uri: string): Promise<string> {
  return uri;
}
