/** The image types that a member can send. Every channel delivers them. */
export const SENDABLE_PHOTO_MIME_TYPES: readonly string[] = ['image/jpeg', 'image/png'];

// SVG is excluded because it can contain script.
const DISPLAYABLE_PHOTO_MIME_TYPES = [...SENDABLE_PHOTO_MIME_TYPES, 'image/webp', 'image/gif'];

/** `mime` may have parameters, as in `image/png; charset=binary`. */
export function isDisplayablePhoto(mime: string): boolean {
  return DISPLAYABLE_PHOTO_MIME_TYPES.includes(mime.replace(/;.*/, ''));
}
