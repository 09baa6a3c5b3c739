import { startHttpServer } from '@tafaddal/dev/http-server';
import { HOUR_MS } from '@tafaddal/domain';
import { fetchPublicUrl, PUBLIC_NETWORK } from '@tafaddal/functions/src/infrastructure/http/fetch-public-url';
import { http, HttpResponse, passthrough } from 'msw';
import { setupServer } from 'msw/node';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const project = await createTestProject(server);
const channel = await connectTestChannel(server, project);

const web = setupServer(...[server.url, server.graphApi.url].map((url) => http.all(`${url}/*`, passthrough)));
web.listen({ onUnhandledRequest: 'error' });
afterAll(() => web.close());
// msw intercepts the global fetch, and not the one of the undici package.
const fetchMock = vi
  .spyOn(server.dependencies, 'fetchPublicUrl')
  .mockImplementation((url, options) => fetchPublicUrl(url, options, { ...PUBLIC_NETWORK, fetch }));

/** "عطر" in windows-1256. */
const LEGACY_TITLE = Buffer.concat([Buffer.from('<title>'), Buffer.from([0xda, 0xd8, 0xd1]), Buffer.from('</title>')]);

function servePage(body, { contentType = 'text/html', status = 200 } = {}) {
  const url = `https://shop.test/items/${randomUUID()}`;
  const respond = vi.fn(async () => new HttpResponse(body, { status, headers: { 'content-type': contentType } }));
  web.use(http.get(url, respond));
  return { url, respond };
}

async function receiveLink(url) {
  const { listMessages } = await channel.startConversation(`هل هذا متوفر ${url}؟`);
  await server.runTasks();
  return (await listMessages())[0].linkPreview;
}

const createPng = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

const servePageWithImage = (image) => servePage(`<title>عطر</title><meta property="og:image" content="${image}">`);

it('builds a preview from Open Graph tags, with a thumbnail of the image at a relative URL', async () => {
  const imagePath = new URL(servePage(await createPng(1200, 630), { contentType: 'image/png' }).url).pathname;
  const { url } = servePage(
    `<title>المتجر</title><meta property="og:title" content="عود &amp; مسك"><meta property="og:image" content="${imagePath}">`,
  );
  const preview = await receiveLink(url);
  expect(preview).toEqual({ url, title: 'عود & مسك', image: expect.stringMatching(/^data:image.jpeg;base64,/) });
  const thumbnail = sharp(Buffer.from(preview.image.split(',')[1], 'base64'));
  expect(await thumbnail.metadata()).toMatchObject({ format: 'jpeg', width: 168, height: 168 });
});

it("builds a preview for an employee's message", async () => {
  const { url } = servePage('<title>قائمة الأسعار</title>');
  const { conversationId, readMessage } = await channel.startConversation();
  await project.owner.call('sendMessage', { conversationId, messageId: 'reply', text: url });
  await server.runTasks();
  expect((await readMessage('reply')).linkPreview).toEqual({ url, title: 'قائمة الأسعار', image: null });
});

it.each([
  ['header', LEGACY_TITLE, 'text/html; charset=windows-1256'],
  ['meta element', Buffer.concat([Buffer.from('<meta charset="windows-1256">'), LEGACY_TITLE]), 'text/html'],
])('decodes windows-1256 that the %s declares', async (_source, body, contentType) => {
  expect(await receiveLink(servePage(body, { contentType }).url)).toMatchObject({ title: 'عطر' });
});

it('shortens a long title on a page of 10 MB of unclosed elements', async () => {
  const { url } = servePage(`<title>${'ع'.repeat(1000)}</title>${'<div>'.repeat(2_000_000)}`);
  expect(await receiveLink(url)).toMatchObject({ title: 'ع'.repeat(200) });
});

it.each([
  ['is missing', '', 404],
  ['exceeds 1 MB', Buffer.concat([await createPng(8, 8), Buffer.alloc(1024 * 1024)]), 200],
  ['exceeds 5 megapixels', await createPng(2500, 2001), 200],
  ['is truncated', (await createPng(200, 200)).subarray(0, 100), 200],
  ['is an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>', 200],
])('keeps the title and omits an image that %s', async (_description, body, status) => {
  const image = servePage(body, { contentType: 'image/png', status });
  const { url } = servePageWithImage(image.url);
  expect(await receiveLink(url)).toEqual({ url, title: 'عطر', image: null });
  expect(image.respond).toHaveBeenCalledOnce();
});

it.each([
  ['an error page', '<title>خطأ</title>', { status: 500 }],
  ['a file', '<title>ملف</title>', { contentType: 'application/pdf' }],
  ['a page without a title', '<p>نص</p>', {}],
  ['an empty page', '', {}],
])('gives %s no preview and no retry', async (_description, body, options) => {
  expect(await receiveLink(servePage(body, options).url)).toBeNull();
  expect(await server.listTasks()).toEqual([]);
});

it('fetches a repeated link once an hour', async () => {
  const { url, respond } = servePage('<title>عطر</title>');
  await receiveLink(url);
  expect(await receiveLink(url)).toMatchObject({ title: 'عطر' });
  expect(respond).toHaveBeenCalledTimes(1);
  server.clock.advance(HOUR_MS);
  await receiveLink(url);
  expect(respond).toHaveBeenCalledTimes(2);
});

it('adds no preview to a message that loses its link during the fetch', async () => {
  const { url, respond } = servePage('');
  const { conversationId, listMessages } = await channel.startConversation(url);
  const [{ id }] = await listMessages();
  respond.mockImplementation(async () => {
    await project.ref.collection(`conversations/${conversationId}/messages`).doc(id).update({ text: '' });
    return HttpResponse.html('<title>عطر</title>');
  });
  await server.runTasks();
  expect(await listMessages()).toMatchObject([{ text: '', linkPreview: null }]);
});

it('requests neither a page nor an image from a private address', async () => {
  const respond = vi.fn((_request, response) =>
    response.setHeader('content-type', 'text/html').end('<title>Admin</title>'),
  );
  const privateServer = await startHttpServer(respond);
  onTestFinished(privateServer.stop);
  fetchMock.mockImplementationOnce(fetchPublicUrl);
  expect(await receiveLink(`${privateServer.url}/admin`)).toBeNull();
  expect(fetchMock.mock.settledResults.at(-1).value).toMatchObject({ failure: 'forbidden_url' });

  const { url } = servePageWithImage(`${privateServer.url}/camera.png`);
  fetchMock.mockImplementationOnce(fetchMock.getMockImplementation()).mockImplementationOnce(fetchPublicUrl);
  expect(await receiveLink(url)).toEqual({ url, title: 'عطر', image: null });
  expect(fetchMock.mock.settledResults.at(-1).value).toMatchObject({ failure: 'forbidden_url' });
  expect(respond).not.toHaveBeenCalled();
});
