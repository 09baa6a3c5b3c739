import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/paths';

const WORKER_FILE_NAME = 'service-worker.js';
/** The names of the files in these directories contain their hashes. */
const HASHED_URL_PATTERN = /^\/(_expo|assets)\//;
const UNHASHED_URL_PATTERN = /^\/(index\.html|favicon\.ico|icons\/(icon-192|badge)\.png)$/;
// The delay keeps the worker's downloads out of the first start. It then finds most files in the HTTP cache.
const REGISTRATION_SCRIPT = `addEventListener('load',()=>setTimeout(()=>navigator.serviceWorker?.register('/${WORKER_FILE_NAME}').catch(console.warn),5000))`;

interface PrecacheEntry {
  url: string;
  revision: string | null;
  integrity?: string;
}

async function listPrecacheEntries(outputDirectory: string): Promise<PrecacheEntry[]> {
  const entries: PrecacheEntry[] = [];
  for (const entry of await readdir(outputDirectory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = path.join(entry.parentPath, entry.name);
    const url = `/${path.relative(outputDirectory, file).replaceAll(path.sep, '/')}`;
    const hash = createHash('sha256')
      .update(await readFile(file))
      .digest('base64');
    // A host answers a missing file with index.html, which `integrity` keeps from being cached as a script.
    if (HASHED_URL_PATTERN.test(url)) entries.push({ url, revision: null, integrity: `sha256-${hash}` });
    else if (UNHASHED_URL_PATTERN.test(url)) entries.push({ url, revision: hash });
  }
  return entries;
}

/** The last step of a web export, because the worker holds the hash of every other file. */
export async function addServiceWorker(outputDirectory: string): Promise<void> {
  const pageFile = path.join(outputDirectory, 'index.html');
  const page = await readFile(pageFile, 'utf8');
  await writeFile(pageFile, page.replace('</body>', `<script>${REGISTRATION_SCRIPT}</script></body>`));
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'app', 'src', 'service-worker.ts')],
    outfile: path.join(outputDirectory, WORKER_FILE_NAME),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { 'self.__WB_MANIFEST': JSON.stringify(await listPrecacheEntries(outputDirectory)) },
  });
}
