import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { addLicenseNotices } from './add-license-notices';

it("writes the LGPL, the MPL and FFmpeg's source revision", async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'licenses-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  await addLicenseNotices(outputDirectory);
  const notices = await readFile(path.join(outputDirectory, 'licenses.txt'), 'utf8');
  expect(notices).toMatch(/GNU LESSER GENERAL PUBLIC LICENSE\s+Version 2\.1/);
  expect(notices).toContain('Mozilla Public License Version 2.0');
  expect(notices).toMatch(/github\.com\/FFmpeg\/FFmpeg\/commit\/[0-9a-f]{40}/);
});
