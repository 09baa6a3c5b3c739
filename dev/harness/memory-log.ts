import { appendFileSync, readFileSync, watch, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// The emulator reloads the functions when a file changes, unless its name ends with .log.
const REQUEST_FILE_NAME = 'memory-request.log';
const REPORT_FILE_NAME = 'memory.log';
const REPORT_DURATION_MS = 3000;

/** Runs in a function worker, and answers each request with the bytes that a garbage collection leaves. */
export function serveMemoryReports(directory: string): void {
  setFlagsFromString('--expose-gc');
  const collectGarbage: () => void = runInNewContext('gc');
  watch(directory, { persistent: false }, (_event, fileName) => {
    if (fileName !== REQUEST_FILE_NAME) return;
    // A buffer is freed by the collection after the one that finds it unreachable.
    collectGarbage();
    collectGarbage();
    const { heapUsed, external } = process.memoryUsage();
    appendFileSync(path.join(directory, REPORT_FILE_NAME), `${JSON.stringify([process.pid, heapUsed + external])}\n`);
  });
}

/** The retained bytes of each running worker, by process id. */
export async function readWorkerMemory(directory: string): Promise<Map<number, number>> {
  const reportFile = path.join(directory, REPORT_FILE_NAME);
  writeFileSync(reportFile, '');
  appendFileSync(path.join(directory, REQUEST_FILE_NAME), '\n');
  await sleep(REPORT_DURATION_MS);
  const lines = readFileSync(reportFile, 'utf8').split('\n').slice(0, -1);
  if (lines.length === 0) throw new Error(`No worker wrote to reportFile=${reportFile}`);
  return new Map(lines.map((line) => JSON.parse(line)));
}
