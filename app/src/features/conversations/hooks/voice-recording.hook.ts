import { useIsFocused } from '@react-navigation/native';
import { LIMITS, SECOND_MS, VOICE_REPLY_MIME } from '@tafaddal/domain';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
  type AudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { createId } from '@/infrastructure/api/create-id';
import { i18n } from '@/infrastructure/i18n/i18n';
import { addDraftFile } from '../services/attach-files';
import { convertRecording } from '../services/convert-recording';
import type { ReplyTarget } from '../services/drafts.store';

// `LOW_QUALITY` would record 3GP on Android.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

interface Recording {
  uri: string;
  durationSeconds: number;
}

interface VoiceRecording {
  /** In `failed` the recording is kept, and `saveRecording` repeats its conversion. */
  status: 'starting' | 'recording' | 'saving' | 'failed';
  elapsedSeconds: number;
  saveRecording(): void;
  discardRecording(): void;
}

async function startRecorder(recorder: AudioRecorder, signal: AbortSignal): Promise<void> {
  const { status } = await requestRecordingPermissionsAsync();
  if (status !== 'granted') throw new Error(`recording permission has status=${status}`);
  if (signal.aborted) return;
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();
  recorder.record();
  // Only stopping a started recorder releases a browser's microphone.
  if (signal.aborted) await stopRecorder(recorder);
}

async function stopRecorder(recorder: AudioRecorder): Promise<Recording> {
  const durationSeconds = recorder.getStatus().durationMillis / SECOND_MS;
  // A phone knows the URI in advance, and may release the recorder while it stops. A browser knows it afterwards.
  const preparedUri = recorder.uri;
  await recorder.stop();
  // While recording is allowed, iOS plays through the earpiece.
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  return { uri: preparedUri || (recorder.uri ?? ''), durationSeconds };
}

/** Records from the mount on. Saving, the time limit and leaving the screen each add the recording to the draft. */
export function useVoiceRecording(target: ReplyTarget, onEnd: () => void): VoiceRecording {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const elapsedSeconds = Math.floor(useAudioRecorderState(recorder).durationMillis / SECOND_MS);
  const [status, setStatus] = useState<VoiceRecording['status']>('starting');
  const recordingRef = useRef<Promise<Recording>>(null);
  const isFocused = useIsFocused();

  function stopOnce(): Promise<Recording> {
    recordingRef.current ??= stopRecorder(recorder);
    return recordingRef.current;
  }

  async function attachRecording({ uri, durationSeconds }: Recording): Promise<void> {
    setStatus('saving');
    const convertedUri = await convertRecording(uri);
    addDraftFile(target, { attachmentId: createId(), mime: VOICE_REPLY_MIME, uri: convertedUri, durationSeconds });
  }

  function saveRecording(): void {
    if (recordingRef.current && status !== 'failed') return;
    stopOnce()
      .then(attachRecording)
      .then(onEnd, () => setStatus('failed'));
  }

  function discardRecording(): void {
    if (status === 'recording') void stopOnce();
    onEnd();
  }

  const reportStartFailure = useEffectEvent(() => {
    showToast({ tone: 'warning', message: i18n.t('conversations:composer.microphoneUnavailable') });
    onEnd();
  });
  const saveActiveRecording = useEffectEvent(() => {
    if (status === 'recording') void saveRecording();
  });

  // A layout effect, because its cleanup must run before `useAudioRecorder` releases the recorder.
  useLayoutEffect(() => {
    const controller = new AbortController();
    startRecorder(recorder, controller.signal).then(
      () => setStatus('recording'),
      () => controller.signal.aborted || reportStartFailure(),
    );
    return () => {
      controller.abort();
      saveActiveRecording();
    };
  }, [recorder]);

  const mustStop = status === 'recording' && (!isFocused || elapsedSeconds >= LIMITS.voiceReplySeconds);
  useEffect(() => {
    if (mustStop) saveActiveRecording();
  }, [mustStop]);

  return { status, elapsedSeconds, saveRecording, discardRecording };
}
