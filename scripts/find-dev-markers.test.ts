import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { bundleFunctions, DEV_FUNCTIONS_BUILD, PRODUCTION_FUNCTIONS_BUILD } from './bundle-functions';
import { findDevMarkers } from './find-dev-markers';

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'tafaddal-build-'));
  return () => rmSync(outputDirectory, { recursive: true });
});

describe('findDevMarkers', () => {
  it.each([
    ['a test login', 'signIn("owner@tafaddal.test")', '@tafaddal.test'],
    ['the emulator project id', '{projectId:"demo-tafaddal"}', 'demo-tafaddal'],
    ['seed data in \\u escapes', '\\u062d\\u0644\\u0648\\u064A\\u0627\\u062A الريحان', 'حلويات الريحان'],
    [
      'seed data in UTF-16 bytecode',
      Buffer.from([0xc6, ...Buffer.from('حلويات الريحان', 'utf16le')]),
      'حلويات الريحان',
    ],
  ])('reports %s in a nested file', (_name, content, expectedMarker) => {
    mkdirSync(path.join(outputDirectory, 'js'));
    writeFileSync(path.join(outputDirectory, 'js', 'bundle'), content);
    expect(findDevMarkers(outputDirectory)).toEqual([`js/bundle: ${expectedMarker}`]);
  });

  it('throws for an empty output directory', () => {
    expect(() => findDevMarkers(outputDirectory)).toThrow('has no files');
  });

  it('reports the dev functions build', async () => {
    await bundleFunctions({ ...DEV_FUNCTIONS_BUILD, outputDirectory });
    expect(findDevMarkers(outputDirectory)).toContain('index.js: dev/functions/index.ts');
  });

  it('reports nothing in the production functions build', async () => {
    await bundleFunctions({ ...PRODUCTION_FUNCTIONS_BUILD, outputDirectory });
    expect(findDevMarkers(outputDirectory)).toEqual([]);
  });
});
