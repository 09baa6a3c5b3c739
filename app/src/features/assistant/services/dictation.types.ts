export type DictationFailure = 'permission_denied' | 'unavailable' | 'no_speech' | 'failed';

export interface DictationListener {
  /** Receives everything that has been recognized so far. */
  onTranscript(transcript: string): void;
  /** Receives an error code of the Web Speech API, which expo-speech-recognition also uses. */
  onError(code: string): void;
  onEnd(): void;
}

export interface DictationSession {
  /** Stops recording and delivers the final transcript. */
  stop(): void;
}
