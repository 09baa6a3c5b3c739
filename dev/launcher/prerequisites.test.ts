import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { startHttpServer } from '../http-server';
import { getPortOffset } from '../port-offset';
import { assertEmulatorsInstalled, assertPortsAvailable } from './prerequisites';

afterEach(() => vi.unstubAllEnvs());

it('names every missing program', () => {
  vi.stubEnv('PATH', __dirname);
  expect(assertEmulatorsInstalled).toThrow(/`java` is not on PATH.*\n`firebase` is not on PATH/);
});

it('names a port that is in use', async () => {
  const server = await startHttpServer(() => {});
  onTestFinished(() => server.stop());
  const port = Number(new URL(server.url).port);
  await expect(assertPortsAvailable({ app: 0, firestore: port })).rejects.toThrow(`Ports in use: ${port} (firestore).`);
});

it('names an invalid port offset', () => {
  vi.stubEnv('TAFADDAL_PORT_OFFSET', '-1');
  expect(() => getPortOffset('dev')).toThrow('TAFADDAL_PORT_OFFSET=-1 must be an integer from 0 to 50000');
});
