import type { Locale } from '@tafaddal/domain';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { DictationFailure, DictationListener, DictationSession } from './dictation.types';

/**
 * The library silently drops `requiresOnDeviceRecognition` before Android 13, and on iOS for a locale that has no
 * on-device model. On Android `installedLocales` lists the on-device models and is empty before version 13. On iOS it
 * lists every locale, and `supportsOnDeviceRecognition` describes only the device's own, so no other is used.
 */
async function findOnDeviceLanguageTag(locale: Locale): Promise<string | undefined> {
  if (!recognizer.supportsOnDeviceRecognition()) return undefined;
  const { installedLocales } = await recognizer.getSupportedLocales({});
  const languageTags = installedLocales.filter((languageTag) => languageTag.startsWith(`${locale}-`));
  const deviceTag = getLocales()[0].languageTag;
  if (languageTags.includes(deviceTag)) return deviceTag;
  return Platform.OS === 'android' ? languageTags[0] : undefined;
}

/** Records only if the audio is certain to stay on the device. */
export async function startDictation(
  locale: Locale,
  listener: DictationListener,
): Promise<DictationSession | DictationFailure> {
  const lang = await findOnDeviceLanguageTag(locale);
  if (!lang) return 'unavailable';
  // Not `requestPermissionsAsync`, which on iOS would also ask for permission to send speech to Apple.
  const { granted } = await recognizer.requestMicrophonePermissionsAsync();
  if (!granted) return 'permission_denied';

  const subscriptions = [
    recognizer.addListener('result', ({ results: [result] }) => result && listener.onTranscript(result.transcript)),
    recognizer.addListener('error', ({ error }) => listener.onError(error)),
    recognizer.addListener('end', () => {
      for (const subscription of subscriptions) subscription.remove();
      listener.onEnd();
    }),
  ];
  recognizer.start({ lang, interimResults: true, requiresOnDeviceRecognition: true });
  return { stop: () => recognizer.stop() };
}
