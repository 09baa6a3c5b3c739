import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEV_API_KEY, DEV_PROJECT_ID } from '../dev/ports';
import { CLINIC } from '../dev/seed/data/clinic';
import { SHOP } from '../dev/seed/data/shop';

/** Strings of the dev entries, the fakes, the test logins and the seed data that survive minification. */
const DEV_MARKERS = [
  DEV_PROJECT_ID,
  DEV_API_KEY,
  '@tafaddal.test',
  'DEV_CONSOLE_URL',
  'fake Graph API',
  SHOP.name,
  CLINIC.name,
];

/** esbuild precedes each bundled module with a comment that holds its path. */
const DEV_MODULE_PATTERN = /(?<=^\/\/ )(dev|tests)\/\S+$/gm;

function findMarkersInFile(file: string): string[] {
  const bytes = readFileSync(file);
  // Bundlers write non-ASCII characters as \u escapes, and Hermes bytecode stores them as UTF-16.
  const text = bytes.toString().replace(/\\u([\da-f]{4})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  const markers = DEV_MARKERS.filter(
    (marker) => text.includes(marker) || bytes.includes(Buffer.from(marker, 'utf16le')),
  );
  return [...markers, ...(text.match(DEV_MODULE_PATTERN) ?? [])];
}

/** Returns `<relative path>: <marker>` for each trace of development tooling in a build's output. */
export function findDevMarkers(outputDirectory: string): string[] {
  const entries = existsSync(outputDirectory)
    ? readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    : [];
  const files = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
  if (files.length === 0) throw new Error(`outputDirectory=${outputDirectory} has no files; run npm run build`);
  return files.flatMap((file) =>
    findMarkersInFile(file).map((marker) => `${path.relative(outputDirectory, file)}: ${marker}`),
  );
}
