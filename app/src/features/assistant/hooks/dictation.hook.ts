import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { useLocale } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { startDictation } from '../services/dictation';
import type { DictationFailure } from '../services/dictation.types';

const FAILURES_BY_ERROR_CODE: Record<string, DictationFailure> = {
  'not-allowed': 'permission_denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
};

interface DictationOptions {
  onTranscript(transcript: string): void;
  onFailure(): void;
}

interface Dictation {
  isListening: boolean;
  startListening(): Promise<void>;
  stopListening(): void;
}

/** Stops recording when the screen loses focus or unmounts. */
export function useDictation({ onTranscript, onFailure }: DictationOptions): Dictation {
  const { t } = useTranslation('assistant');
  const locale = useLocale();
  const isFocused = useIsFocused();
  const [isListening, setIsListening] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), [isFocused]);

  function reportFailure(failure: DictationFailure): void {
    setIsListening(false);
    showToast({ message: t(`dictation.failures.${failure}`), tone: 'warning', icon: 'mic-off-outline' });
    onFailure();
  }

  async function startListening(): Promise<void> {
    const { signal } = (controllerRef.current = new AbortController());
    setIsListening(true);
    const session = await startDictation(locale, {
      onTranscript,
      onError: (code) => code !== 'aborted' && reportFailure(FAILURES_BY_ERROR_CODE[code] ?? 'failed'),
      onEnd: () => setIsListening(false),
    }).catch(() => 'failed' as const);
    if (typeof session === 'string') reportFailure(session);
    else if (signal.aborted) session.stop();
    else signal.addEventListener('abort', () => session.stop());
  }

  return { isListening, startListening, stopListening: () => controllerRef.current?.abort() };
}
