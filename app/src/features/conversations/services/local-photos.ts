import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { LocalPhoto } from './send-queue';

/** On Android the asset has the type and size of the original, and not those of the compressed copy at its `uri`. */
export function getPhotoMetadata({ uri }: ImagePickerAsset): Pick<Blob, 'type' | 'size'> {
  return new File(uri);
}

/** The picker copies a photo to the app's cache directory, so its URI stays valid after a restart. */
export async function resolvePhotoUri(photo: LocalPhoto): Promise<string> {
  return photo.uri;
}
