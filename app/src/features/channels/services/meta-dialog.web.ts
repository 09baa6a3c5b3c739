/** Replaces the page, so no pop-up can be blocked. The result arrives in the URL at which the app starts again. */
export async function openMetaDialog(dialogUrl: string): Promise<string | null> {
  location.assign(dialogUrl);
  return null;
}
