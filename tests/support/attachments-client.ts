import { signInWithCustomToken } from '@tafaddal/dev/stack-client';
import type { TestProject } from './test-project';
import type { TestServer } from './test-server';

/** Calls the `attachments` function with the ID token of `userId`. */
export async function createAttachmentsClient(
  server: TestServer,
  project: TestProject,
  userId = project.owner.id,
  claims = {},
) {
  const { idToken } = await signInWithCustomToken(await server.dependencies.auth.createCustomToken(userId, claims));
  const authorization = `Bearer ${idToken}`;
  const getUrl = (conversationId: string, attachmentId: string) =>
    `${server.url}/attachments/${project.id}/${conversationId}/${attachmentId}`;
  return {
    getUrl,
    upload: (conversationId: string, attachmentId: string, body?: Buffer, { mime = 'image/jpeg', ...query } = {}) =>
      fetch(`${getUrl(conversationId, attachmentId)}?${new URLSearchParams(query)}`, {
        method: 'PUT',
        headers: { authorization, 'content-type': mime },
        body,
      }),
    download: (url: string, headers = {}) => fetch(url, { headers: { authorization, ...headers } }),
  };
}
