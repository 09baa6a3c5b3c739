import { ROOT_DIRECTORY } from '@tafaddal/dev/paths';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The distinct, sorted first capture groups of `pattern` in the files under `directory` that end in `suffix`. */
export function findSourceMatches(directory: string, suffix: string, pattern: RegExp) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  const matches = readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(suffix))
    .flatMap((file) => [...readFileSync(path.join(absoluteDirectory, file), 'utf8').matchAll(pattern)]);
  return [...new Set(matches.map((match) => match[1]))].sort();
}

export function listServerCollections() {
  return findSourceMatches('functions/src', '.ts', /= defineCollection\b[^(]*\(\s*'(\w+)'/g);
}
