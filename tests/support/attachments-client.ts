import { DEV_API_KEY } from '../../dev/ports';
import type { TestProject } from './test-project';
import type { TestServer } from './test-server';

async function createIdToken(server: TestServer, userId: string): Promise<string> {
  const token = await server.dependencies.auth.createCustomToken(userId);
  const apiUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${apiUrl}/accounts:signInWithCustomToken?key=${DEV_API_KEY}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

/** Calls the `attachments` function with the ID token of `userId`. */
export async function createAttachmentsClient(server: TestServer, project: TestProject, userId = project.owner.id) {
  const authorization = `Bearer ${await createIdToken(server, userId)}`;
  const getUrl = (conversationId: string, attachmentId: string) =>
    `${server.url}/attachments/${project.id}/${conversationId}/${attachmentId}`;
  return {
    getUrl,
    upload: (conversationId: string, attachmentId: string, body: Buffer) =>
      fetch(getUrl(conversationId, attachmentId), {
        method: 'PUT',
        headers: { authorization, 'content-type': 'image/jpeg' },
        body,
      }),
    download: (url: string, headers = {}) => fetch(url, { headers: { authorization, ...headers } }),
  };
}
