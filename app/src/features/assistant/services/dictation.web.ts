// On the web, expo-speech-recognition ignores `requiresOnDeviceRecognition`, so the browser would upload the audio.
import type { Locale } from '@tafaddal/domain';
import type { DictationFailure, DictationListener, DictationSession } from './dictation.types';

interface BrowserRecognition {
  lang: string;
  interimResults: boolean;
  processLocally: boolean;
  onresult(event: { results: SpeechRecognitionResultList }): void;
  onerror(event: { error: string }): void;
  onend(): void;
  start(): void;
  stop(): void;
}

const LANGUAGE_TAGS: Record<Locale, string> = { ar: 'ar-SA', en: 'en-US' };

/** With `processLocally`, a browser that has no on-device model for the language reports an error and records nothing. */
export async function startDictation(
  locale: Locale,
  listener: DictationListener,
): Promise<DictationSession | DictationFailure> {
  const Recognition = Reflect.get(window, 'SpeechRecognition') as unknown as (new () => BrowserRecognition) | undefined;
  if (!Recognition || !('processLocally' in Recognition.prototype)) return 'unavailable';

  const recognition = new Recognition();
  recognition.processLocally = true;
  recognition.lang = LANGUAGE_TAGS[locale];
  recognition.interimResults = true;
  recognition.onresult = ({ results }) =>
    listener.onTranscript(Array.from(results, (result) => result[0]?.transcript).join(''));
  recognition.onerror = ({ error }) => listener.onError(error);
  recognition.onend = listener.onEnd;
  recognition.start();
  return recognition;
}
