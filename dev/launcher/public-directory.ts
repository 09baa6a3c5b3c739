import { cp } from 'node:fs/promises';
import path from 'node:path';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../paths';

/** Gives the dev entry the app's HTML template. Expo refuses a public directory outside the project, even by symlink. */
export function copyPublicDirectory(): Promise<void> {
  return cp(path.join(ROOT_DIRECTORY, 'app', 'public'), path.join(DEV_DIRECTORY, 'public'), { recursive: true });
}
