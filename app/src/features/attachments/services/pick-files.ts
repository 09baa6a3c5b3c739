import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { showToast } from '@/components/ui/toast.store';
import { i18n } from '@/infrastructure/i18n/i18n';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
}

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? '',
    mimeType: mimeType ?? 'image/*',
  }));
}

export async function pickDocuments(mimeTypes: readonly string[], maxCount: number): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], multiple: maxCount > 1, base64: false });
  return assets ?? [];
}

export async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  // A browser's dialog lets the user select any file, for which expo-image-picker throws.
  if (Platform.OS === 'web') return pickDocuments(['image/*'], maxCount);
  return toPickedFiles(
    await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }),
  );
}

export function hasCamera(): boolean {
  // A desktop browser ignores `capture` and opens its file dialog.
  if (Platform.OS === 'web') return matchMedia('(pointer: coarse)').matches;
  // Before Android 10 (API level 29) the picker needs the storage permission, which app.config.ts blocks.
  return Platform.OS !== 'android' || Platform.Version >= 29;
}

export async function takePhoto(): Promise<PickedFile[]> {
  if ((await requestCameraPermissionsAsync()).granted) return toPickedFiles(await launchCameraAsync());
  showToast({ tone: 'warning', message: i18n.t('attachments:picker.cameraDenied') });
  return [];
}
