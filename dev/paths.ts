import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

export function getLogDirectory(portOffset: number): string {
  return path.join(BUILD_DIRECTORY, 'logs', String(portOffset));
}
