import { screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { listOperationInputs, requests } from './support/fake-server';
import { pressButton, renderApp } from './support/render-app';

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
  useAudioRecorderState: () => ({ durationMillis: 0 }),
}));

it('explains a denied microphone, then records and uploads a voice reply', async () => {
  const file = new File(Paths.cache, 'recording.m4a');
  file.write(new Uint8Array([1, 2, 3]));
  const methods = { prepareToRecordAsync: jest.fn(), record: jest.fn(), stop: jest.fn() };
  const recorder = { ...methods, uri: file.uri, getStatus: () => ({ durationMillis: 7000 }) };
  jest.mocked(useAudioRecorder).mockReturnValue(recorder as never);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ status: 'denied' } as never);
  await renderApp('conversation/conversation');

  await pressButton('تسجيل رد صوتي');
  expect(await screen.findByText(/الميكروفون غير متاح/)).toBeOnTheScreen();
  await pressButton('تسجيل رد صوتي');
  await screen.findByText('جارٍ التسجيل…');
  await pressButton('إنهاء التسجيل');
  expect(await screen.findByText(/0:07/)).toBeOnTheScreen();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
  await pressButton('إرسال');

  await waitFor(() => expect(listOperationInputs('sendMessage')).toHaveLength(1));
  expect(requests.find(({ method }) => method === 'PUT')?.headers).toMatchObject({ 'Content-Type': 'audio/mp4' });
});
