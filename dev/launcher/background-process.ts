import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 20_000;
const REPORTED_LINE_COUNT = 20;

export interface BackgroundProcess {
  /** Resolves when the process exits, whether or not `stop` was called. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

interface BackgroundProcessOptions {
  command: string;
  args: string[];
  cwd: string;
  environment: Record<string, string>;
  /** Gives the process its own group, so that it gets only the signal of `stop` and not the terminal's too. */
  isDetached?: boolean;
  logFile: string;
  readyPattern: RegExp;
  /** Output that means a failed start although the process keeps running. */
  failurePattern?: RegExp;
  onOutputLine?: (line: string) => void;
}

/** Spawns a server process and resolves when a line of its output matches `readyPattern`. */
export async function startBackgroundProcess(options: BackgroundProcessOptions): Promise<BackgroundProcess> {
  mkdirSync(path.dirname(options.logFile), { recursive: true });
  const logStream = createWriteStream(options.logFile);
  const child = spawn(options.command, options.args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.environment },
    detached: options.isDetached,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = new Promise<void>((resolve) => child.once('close', () => logStream.end(resolve)));
  const terminateChild = (): void => void child.kill('SIGTERM');
  process.once('exit', terminateChild);

  async function stop(): Promise<void> {
    process.off('exit', terminateChild);
    terminateChild();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  }

  let recentLines: string[] = [];
  const failure = await new Promise<string | null>((resolve) => {
    setTimeout(resolve, START_TIMEOUT_MS, `was not ready after ${START_TIMEOUT_MS} ms`).unref();
    child.once('error', (error) => resolve(`could not be spawned (${error.message})`));
    child.once('close', (exitCode) => resolve(`exited with code ${exitCode}`));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        logStream.write(`${line}\n`);
        recentLines = [...recentLines, line].slice(-REPORTED_LINE_COUNT);
        options.onOutputLine?.(line);
        if (options.readyPattern.test(line)) resolve(null);
        if (options.failurePattern?.test(line)) resolve('reported an error');
      });
    }
  });
  if (failure === null) return { exited, stop };

  const message = `${options.command} ${failure}. From ${options.logFile}:\n${recentLines.join('\n')}`;
  await stop();
  throw new Error(message);
}
