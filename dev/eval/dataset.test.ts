import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import * as z from 'zod';
import { readRows } from './dataset';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tafaddal-eval-'));
const rowSchema = z.object({ text: z.string() });

afterAll(() => rmSync(dataDirectory, { recursive: true }));

function readContent(content) {
  writeFileSync(path.join(dataDirectory, 'rows.jsonl'), content);
  return readRows(dataDirectory, 'rows.jsonl', rowSchema);
}

it('skips blank lines and accepts CRLF', () => {
  expect(readContent('{"text":"a"}\r\n\r\n{"text":"b"}\r\n')).toEqual([{ text: 'a' }, { text: 'b' }]);
});

it.each(['{"text":1}', '{"text"'])('names the line of the invalid row %s', (row) => {
  expect(() => readContent(`{"text":"a"}\n${row}`)).toThrow('rows.jsonl:2 is not a valid row');
});

it('names a missing file', () => {
  expect(() => readRows(dataDirectory, 'missing.jsonl', rowSchema)).toThrow('has no file missing.jsonl');
});
