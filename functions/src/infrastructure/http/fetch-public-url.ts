export async function fetchPublicUrl(url: string): Promise<never> {
  throw new Error(`fetchPublicUrl is not implemented for url=${url}`);
}
