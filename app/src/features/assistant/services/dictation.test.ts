import { expect, it, vi } from 'vitest';
import { startDictation } from './dictation';

const { platform, recognizer } = vi.hoisted(() => ({ platform: {}, recognizer: {} }));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: recognizer }));

async function runDictation({
  OS,
  locale,
  installedLocales = ['ar-SA', 'en-GB', 'en-US'],
  isSupported = true,
  granted = true,
}) {
  const start = vi.fn();
  Object.assign(platform, { OS });
  Object.assign(recognizer, {
    start,
    addListener: vi.fn(),
    supportsOnDeviceRecognition: () => isSupported,
    getSupportedLocales: async () => ({ installedLocales }),
    requestMicrophonePermissionsAsync: async () => ({ granted }),
  });
  const result = await startDictation(locale, { onTranscript: vi.fn(), onError: vi.fn(), onEnd: vi.fn() });
  return { result, startOptions: start.mock.lastCall?.[0] };
}

it.each([
  [{ OS: 'ios', locale: 'en' }, 'en-US'],
  [{ OS: 'android', locale: 'ar' }, 'ar-SA'],
])('records on an English device with %j', async (device, lang) => {
  expect((await runDictation(device)).startOptions).toMatchObject({ lang, requiresOnDeviceRecognition: true });
});

it.each([
  [{ OS: 'ios', locale: 'ar' }, 'unavailable'],
  [{ OS: 'ios', locale: 'en', isSupported: false }, 'unavailable'],
  [{ OS: 'android', locale: 'ar', installedLocales: ['en-US'] }, 'unavailable'],
  [{ OS: 'android', locale: 'en', granted: false }, 'permission_denied'],
])('does not record on an English device with %j', async (device, result) => {
  expect(await runDictation(device)).toEqual({ result, startOptions: undefined });
});
