import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '@tafaddal/app/src/app';
import { createFirebaseClient } from '@tafaddal/app/src/infrastructure/firebase/firebase-client';
import { startApp } from '@tafaddal/app/src/start-app';
import type { ProjectType } from '@tafaddal/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { Dimensions, I18nManager, Linking } from 'react-native';
import { documents } from './fake-firestore';
import { fetchFromFakeServer, FUNCTIONS_URL, requests } from './fake-server';
import { createSampleDocuments } from './sample-documents';

globalThis.fetch = fetchFromFakeServer as typeof fetch;
const firebase = createFirebaseClient({ apiKey: 'api-key', projectId: 'demo-native' }, FUNCTIONS_URL);
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
I18nManager.isRTL = true;
const startup = startApp(firebase);

export async function renderSignedOutApp(projectType: ProjectType = 'shop') {
  await startup;
  await signOut(firebase.auth);
  await AsyncStorage.clear();
  requests.length = 0;
  for (const [path, data] of createSampleDocuments(projectType)) documents.set(path, data);
  render(<App dependencies={{ firebase, pushGateway: null }} />);
  await screen.findByRole('heading');
}

/** Renders the whole app in Arabic as the owner, and opens the deep link `tafaddal://<path>`. */
export async function renderApp(path: string, projectType?: ProjectType, storedValues: Record<string, string> = {}) {
  await renderSignedOutApp(projectType);
  for (const [key, value] of Object.entries(storedValues)) await AsyncStorage.setItem(key, value);
  await act(() => signInWithCustomToken(firebase.auth, 'custom-token'));
  await screen.findAllByRole('tab');
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => handleUrl({ url: `tafaddal://${path}` }));
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}
