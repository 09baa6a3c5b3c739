import type { LocalPhoto } from './send-queue';

/** The picker copies a photo to the app's cache directory, so its URI stays valid after a restart. */
export async function resolvePhotoUri(photo: LocalPhoto): Promise<string> {
  return photo.uri;
}
