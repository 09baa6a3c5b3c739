import express from 'express';
import path from 'node:path';
import { exportApp } from '../../scripts/expo-cli';
import { type HttpServer, startHttpServer } from '../http-server';
import { BUILD_DIRECTORY, DEV_DIRECTORY } from '../paths';
import { getPorts } from '../ports';
import { assertPortsAvailable } from './prerequisites';
import { copyPublicDirectory } from './public-directory';

/** Serves `directory` as a static host would, but uncompressed, because loopback has no transfer time to save. */
export function serveWebExport(directory: string, port?: number): Promise<HttpServer> {
  // The names of the scripts and assets contain their hashes.
  const app = express().use(express.static(directory, { index: false, immutable: true, maxAge: '1y' }));
  app.use((_request, response) => response.sendFile('index.html', { root: directory }));
  return startHttpServer(app, port);
}

/** Exports the dev entry for the web, minified as in production, and serves it. */
export async function startExportedWebApp(portOffset: number, { optimizeForWeb = false } = {}): Promise<HttpServer> {
  const port = getPorts(portOffset).app;
  await assertPortsAvailable({ app: port });
  const outputDirectory = path.join(BUILD_DIRECTORY, `app-dev-${portOffset}`);
  await copyPublicDirectory();
  await exportApp({ projectDirectory: DEV_DIRECTORY, outputDirectory, args: ['--platform', 'web'], optimizeForWeb });
  return serveWebExport(outputDirectory, port);
}
