// Renders app/assets/brand-mark.svg to the PNG files that app.config.ts and app/public name, and copies the
// brand colour to the web app's manifest.
import { chromium } from '@playwright/test';
import { lightColors } from '@tafaddal/domain';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getLaunchOptions } from '../dev/harness/chromium';
import { ROOT_DIRECTORY } from '../dev/paths';
import { runMain } from './run-main';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');

const IMAGES = [
  { name: 'assets/icon', size: 1024, markScale: 0.68, background: lightColors.brand, radius: 0 },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { name: 'assets/adaptive-icon', size: 1024, markScale: 0.48, background: 'none', radius: 0 },
  { name: 'assets/splash-icon', size: 480, markScale: 1, background: 'none', radius: 0 },
  { name: 'assets/favicon', size: 96, markScale: 0.8, background: lightColors.brand, radius: 22 },
  { name: 'public/icons/icon-192', size: 192, markScale: 0.68, background: lightColors.brand, radius: 44 },
  { name: 'public/icons/icon-512', size: 512, markScale: 0.68, background: lightColors.brand, radius: 116 },
  { name: 'public/icons/maskable-512', size: 512, markScale: 0.6, background: lightColors.brand, radius: 0 },
  { name: 'public/icons/apple-touch-icon', size: 180, markScale: 0.68, background: lightColors.brand, radius: 0 },
  { name: 'public/icons/badge', size: 96, markScale: 1, background: 'none', radius: 0 },
];

async function updateManifestColors(): Promise<void> {
  const manifestFile = path.join(APP_DIRECTORY, 'public', 'manifest.json');
  const manifest = await readFile(manifestFile, 'utf8');
  await writeFile(manifestFile, manifest.replace(/(?<=_color": ")[^"]+/g, lightColors.brand));
}

runMain(async () => {
  await updateManifestColors();
  const mark = await readFile(path.join(APP_DIRECTORY, 'assets', 'brand-mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markScale, background, radius } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <div style="position:fixed;inset:0;display:grid;place-items:center;background:${background};border-radius:${radius}px">
        <div style="display:grid;width:${size * markScale}px">${mark}</div>
      </div>`);
    await page.screenshot({ path: path.join(APP_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
});
