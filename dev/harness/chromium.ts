import type { LaunchOptions } from '@playwright/test';
import { findExecutable } from '../launcher/prerequisites';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error(`CHROMIUM_PATH is not set, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  return { executablePath, args: ['--disable-gpu'] };
}
