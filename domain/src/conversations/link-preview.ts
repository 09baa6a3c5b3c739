export const THUMBNAIL_URI_PREFIX = 'data:image/jpeg;base64,';

export interface LinkPreview {
  url: string;
  title: string;
  /** A thumbnail as a data URI, so that showing it contacts no host. */
  image: string | null;
}

/** In a project of `schemaVersion` 1, `image` is a URL that the sender chose. A device must not load it. */
export function hasRemoteImage(preview: LinkPreview | null): boolean {
  return preview?.image?.startsWith(THUMBNAIL_URI_PREFIX) === false;
}
