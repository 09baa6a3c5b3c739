// Writes the subset of Ionicons that the app's source names, and its glyph map, to app/assets.
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ROOT_DIRECTORY } from '../dev/paths';
import { runMain } from './run-main';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'app', 'src');
const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'app', 'assets');

runMain(async () => {
  const fileNames = (await readdir(SOURCE_DIRECTORY, { recursive: true })).filter((name) => /\.tsx?$/.test(name));
  const sources = await Promise.all(fileNames.map((name) => readFile(path.join(SOURCE_DIRECTORY, name), 'utf8')));
  const literals = new Set(sources.join('').match(/(?<=['"])[a-z-]+(?=['"])/g));
  const usedGlyphs = Object.fromEntries(Object.entries(glyphs).filter(([name]) => literals.has(name)));

  const font = await readFile(require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'));
  const subset = await subsetFont(font, String.fromCodePoint(...Object.values(usedGlyphs)));
  await writeFile(path.join(ASSET_DIRECTORY, 'icon-font.ttf'), subset);
  await writeFile(path.join(ASSET_DIRECTORY, 'icon-glyphs.json'), `${JSON.stringify(usedGlyphs, null, 2)}\n`);
  console.log(`Wrote ${Object.keys(usedGlyphs).length} icons to ${ASSET_DIRECTORY}`);
});
