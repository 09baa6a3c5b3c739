import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { AccessibilityInfo, AppState, I18nManager, Linking, Platform } from 'react-native';
import release1Storage from '../fixtures/release-1/device.json';
import { secureValues } from './support/fake-secure-store';
import { ID_TOKEN, listOperationInputs, requests } from './support/fake-server';
import { pressButton, renderApp, renderSignedOutApp } from './support/render-app';
import { PHOTO_URL } from './support/sample-documents';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const [handleNetworkChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

it('signs in with a code and keeps the session only in SecureStore', async () => {
  await renderSignedOutApp();
  await act(async () => fireEvent.changeText(screen.getByLabelText('البريد الإلكتروني'), 'layla@tafaddal.test'));
  await pressButton('إرسال الرمز');
  fireEvent.changeText(await screen.findByLabelText('رمز الدخول'), '١٢٣٤٥٦');

  expect(await screen.findByText('عمر الخطيب')).toBeOnTheScreen();
  expect(listOperationInputs('verifyCode')).toMatchObject([{ code: '123456' }]);
  expect([...secureValues.values()].join('')).toContain(ID_TOKEN);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('refresh-token');
});

it('announces a field error to the screen reader', async () => {
  await renderSignedOutApp();
  await pressButton('إرسال الرمز');
  const alert = await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(alert.props.children);
});

it('stores the language, sets the layout direction and then reloads', async () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  // A reload ends the process, so its promise never settles.
  jest.mocked(reloadAppAsync).mockReturnValue(new Promise(() => {}));
  await renderApp('settings/profile');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  fireEvent.press(await screen.findByRole('radio', { name: 'English' }));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  expect([allowRtl.mock.calls, forceRtl.mock.calls]).toEqual([[[false]], [[false]]]);
  expect(await AsyncStorage.getItem('preferences.locale')).toBe('en');
});

it('queues a reply while offline and sends it on reconnection, without probing a host', async () => {
  await renderApp('conversation/conversation');
  fireEvent.changeText(await screen.findByLabelText('ردّك'), 'أهلاً');
  act(() => handleNetworkChange({ isConnected: false } as NetInfoState));
  await pressButton('إرسال');
  expect(await screen.findByText(/بانتظار الإرسال/)).toBeOnTheScreen();
  expect(listOperationInputs('sendMessage')).toEqual([]);

  act(() => handleNetworkChange({ isConnected: true } as NetInfoState));
  await waitFor(() => expect(listOperationInputs('sendMessage')).toMatchObject([{ text: 'أهلاً' }]));
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

it('marks a conversation as read only in the foreground', async () => {
  handleAppStateChange('background');
  await renderApp('conversation/conversation');
  await screen.findByText('مثل هذه الكعكة');
  expect(listOperationInputs('markConversationRead')).toEqual([]);

  act(() => handleAppStateChange('active'));
  await waitFor(() => expect(listOperationInputs('markConversationRead')).toHaveLength(1));
});

it('downloads a photo with the ID token to a file that is deleted with the session', async () => {
  await renderApp('conversation/conversation');
  await screen.findByRole('button', { name: 'عرض الصورة', disabled: false });
  expect(requests.find(({ url }) => url === PHOTO_URL)?.headers).toEqual({ Authorization: `Bearer ${ID_TOKEN}` });
  const file = new File(Paths.cache, 'attachments', 'photo', 'image.jpeg');
  expect(file.exists).toBe(true);
  screen.unmount();
  expect(file.exists).toBe(false);
});

it.each([
  ['صورة', launchImageLibraryAsync],
  ['الكاميرا', launchCameraAsync],
])(
  'uploads a resized JPEG copy of a large HEIC photo from %s, and then sends the message',
  async (label, launchPicker) => {
    // React Native's mock has no API level, and the camera needs 29.
    if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    const file = new File(Paths.cache, 'resized.jpeg');
    file.write(new Uint8Array([255, 216, 255]));
    const image = { width: 8064, height: 6048, release: jest.fn(), saveAsync: jest.fn(async () => file) };
    const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    const asset = { uri: 'file:///picked.heic', mimeType: 'image/heic', fileSize: 9_000_000, width: 1, height: 1 };
    jest.mocked(launchPicker).mockResolvedValue({ canceled: false, assets: [asset] });
    await renderApp('conversation/conversation');
    await pressButton('إرفاق');
    await pressButton(label);
    expect(context.resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    await pressButton('إرسال');

    await waitFor(() => expect(listOperationInputs('sendMessage')).toHaveLength(1));
    const upload = requests.find(({ method }) => method === 'PUT')!;
    expect(upload.headers).toEqual({ Authorization: `Bearer ${ID_TOKEN}`, 'Content-Type': 'image/jpeg' });
    expect([...new Uint8Array(upload.body as ArrayBuffer)]).toEqual([255, 216, 255]);
    expect(listOperationInputs('sendMessage')[0].attachmentIds).toEqual([upload.url.split('/').at(-1)]);
  },
);

it("sends release 1's queued replies and keeps its draft, and replaces its cache", async () => {
  new File(Paths.cache, 'picked.jpeg').write(new Uint8Array([255, 216, 255]));
  await renderApp('conversation/conversation', 'shop', release1Storage);

  expect(await screen.findByDisplayValue('متى تريدها؟')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listOperationInputs('sendMessage')).toMatchObject([
      { messageId: 'lr7me4tgqhj0wrbrk3z3hfd1', text: 'أهلاً' },
      { messageId: 'w4979aazqbptxm8sdktp227j', text: 'هذه صورتها', attachmentIds: ['8lbgi9dkv67vmv86g99dkzfr'] },
    ]),
  );
  const cacheKey = 'tafaddal.user.owner.queryCache';
  const { buster } = JSON.parse((await AsyncStorage.getItem(cacheKey)) ?? '{}');
  expect(buster).not.toBe(JSON.parse(release1Storage[cacheKey]).buster);
});

it("opens a message's link in the browser", async () => {
  await renderApp('conversation/conversation');
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  fireEvent.press(await screen.findByRole('link', { name: 'rayhan.example.com' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://rayhan.example.com');
});

it('offers typing when the device cannot transcribe speech itself', async () => {
  await renderApp('assistant');
  await pressButton('إملاء صوتي');
  expect(await screen.findByText(/استخدم ميكروفون لوحة المفاتيح، أو اكتب طلبك/)).toBeOnTheScreen();
});
