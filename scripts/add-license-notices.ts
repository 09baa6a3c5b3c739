import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/paths';

const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const BYTE_ORDER_MARK = '\uFEFF';

const INTRODUCTION = `This web app encodes voice replies with Mediabunny (https://github.com/Vanilagy/mediabunny), licensed under the
Mozilla Public License 2.0, and with code of FFmpeg (https://ffmpeg.org), licensed under the GNU Lesser General Public
License 2.1 or later. Both are in a separately loaded script. The README below names the FFmpeg source revision, and
explains how to rebuild the encoder with a modified FFmpeg.`;

const NOTICE_FILES = [
  '@mediabunny/aac-encoder/README.md',
  '@mediabunny/aac-encoder/licenses/ffmpeg/LICENSE.md',
  '@mediabunny/aac-encoder/licenses/ffmpeg/COPYING.LGPLv2.1',
  'mediabunny/LICENSE',
];

/** Writes `licenses.txt` from the installed packages, so that it matches the bundled versions. */
export async function addLicenseNotices(outputDirectory: string): Promise<void> {
  const sections = await Promise.all(
    NOTICE_FILES.map(async (file) => `===== ${file} =====\n\n${await readFile(path.join(MODULES_DIRECTORY, file))}`),
  );
  // A static host may declare no charset for a text file.
  await writeFile(
    path.join(outputDirectory, 'licenses.txt'),
    BYTE_ORDER_MARK + [INTRODUCTION, ...sections].join('\n\n'),
  );
}
