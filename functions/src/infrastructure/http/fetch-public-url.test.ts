import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { fetchPublicUrl, PUBLIC_NETWORK } from './fetch-public-url';

const OPTIONS = { maxBytes: 1000, timeoutMs: 30_000 };
const LOOPBACK_DNS = { ...PUBLIC_NETWORK, resolveHost: async () => [{ address: '127.0.0.1', family: 4 }] };

async function startServer(respond = (response) => response.end('body')) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();
  const url = `http://127.0.0.1:${port}`;
  return {
    port,
    url,
    requests,
    fetch: (options = {}, network = LOOPBACK_DNS) =>
      fetchPublicUrl(url, { ...OPTIONS, trustedOrigin: url, ...options }, network),
  };
}

const startRedirect = (location) => startServer((response) => response.writeHead(302, { location }).end());
const expectFailure = (request, failure) => expect(request).rejects.toMatchObject({ name: 'FetchError', failure });

describe('private addresses', () => {
  const LOOPBACK_HOSTS = ['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]', 'intranet.test'];

  it.each(LOOPBACK_HOSTS)('refuses the host %s', async (host) => {
    const server = await startServer();
    await expectFailure(fetchPublicUrl(`http://${host}:${server.port}`, OPTIONS, LOOPBACK_DNS), 'forbidden_url');
    expect(server.requests).toEqual([]);
  });

  it.each(LOOPBACK_HOSTS)('refuses a redirect to %s', async (host) => {
    const target = await startServer();
    const redirect = await startRedirect(`http://${host}:${target.port}`);
    await expectFailure(redirect.fetch(), 'forbidden_url');
    expect(target.requests).toEqual([]);
  });

  it('refuses a host if only one of its addresses is forbidden', async () => {
    const server = await startServer();
    const network = {
      ...PUBLIC_NETWORK,
      resolveHost: async () => [
        { address: '127.0.0.1', family: 4 },
        { address: '::ffff:127.0.0.1', family: 6 },
      ],
      isAllowedAddress: (address) => address === '127.0.0.1',
    };
    await expectFailure(fetchPublicUrl(`http://shop.test:${server.port}`, OPTIONS, network), 'forbidden_url');
  });

  it.each(['data:text/html,page', 'not a url'])('refuses the URL %s', async (url) => {
    await expectFailure(fetchPublicUrl(url, OPTIONS, LOOPBACK_DNS), 'forbidden_url');
  });
});

it('follows a redirect to an allowed host without the authorization header', async () => {
  const target = await startServer((response) => response.setHeader('content-type', 'text/plain').end('body'));
  const url = `http://shop.test:${target.port}/page`;
  const redirect = await startRedirect(url);
  const resource = await redirect.fetch(
    { headers: { authorization: 'Bearer token' } },
    { ...LOOPBACK_DNS, isAllowedAddress: (address) => address === '127.0.0.1' },
  );
  expect(resource).toEqual({ url, contentType: 'text/plain', bytes: Buffer.from('body') });
  expect([redirect, target].map(({ requests }) => requests[0].headers.authorization)).toEqual([
    'Bearer token',
    undefined,
  ]);
});

describe('limits', () => {
  it('returns a body of exactly maxBytes', async () => {
    const server = await startServer((response) => response.end(Buffer.alloc(1000)));
    expect((await server.fetch()).bytes).toHaveLength(1000);
  });

  it('stops reading a body that never ends at maxBytes', async () => {
    const server = await startServer((response) => response.write(Buffer.alloc(1001)));
    await expectFailure(server.fetch(), 'too_large');
    expect((await server.fetch({ truncate: true })).bytes).toHaveLength(1000);
  });

  it('counts decompressed bytes', async () => {
    const server = await startServer((response) =>
      response.setHeader('content-encoding', 'gzip').end(gzipSync(Buffer.alloc(100_000))),
    );
    await expectFailure(server.fetch(), 'too_large');
  });

  it('times out on a stalled body', async () => {
    const server = await startServer((response) => response.write('start'));
    await expectFailure(server.fetch({ timeoutMs: 100 }), 'transient');
  });
});

it.each([
  [404, 'rejected'],
  [429, 'transient'],
  [503, 'transient'],
])('reports status %i as %s', async (status, failure) => {
  const server = await startServer((response) => response.writeHead(status).end());
  await expectFailure(server.fetch(), failure);
});
