import { styleText } from 'node:util';
import type { ReceivedMail } from '../fakes/smtp-server';
import { getLogDirectory } from '../paths';
import { getPorts, getStackUrls, LOOPBACK_HOST } from '../ports';
import { TEST_LOGINS } from '../seed/test-logins';

const METRO_NOTICE_PATTERN =
  /^(Starting|Waiting on|Logs for|Networking has|Skipping|Development-level|Performance opt)|React DevTools|appParams|rootTag|[░▓]/;

export async function runStep<Result>(label: string, step: Promise<Result>): Promise<Result> {
  const startTime = performance.now();
  console.log(styleText('dim', `… ${label}`));
  const result = await step;
  console.log(`${styleText('green', '✓')} ${label} (${((performance.now() - startTime) / 1000).toFixed(1)} s)`);
  return result;
}

export function printMail({ to, subject, code }: ReceivedMail): void {
  console.log(`[mail] to ${to}: ${code ? `code ${styleText('bold', code)}` : subject}`);
}

/** Prints what the functions log and their load errors. The rest of the emulators' output is only in the log file. */
export function printEmulatorLine(line: string): void {
  const isFunctionOutput = line.startsWith('> ') && !line.includes('"severity":"DEBUG"');
  if (isFunctionOutput || /functions:.*(Error|Failed)/.test(line)) console.log(`[functions] ${line}`);
}

export function printMetroLine(line: string): void {
  if (line.trim() && !METRO_NOTICE_PATTERN.test(line)) console.log(`[app] ${line}`);
}

export function printSummary(portOffset: number, host: string): void {
  const urls = getStackUrls(portOffset, host);
  const lines = [
    '',
    styleText('bold', 'Tafaddal is running.'),
    '',
    `  App          ${urls.app}`,
    ...(host === LOOPBACK_HOST ? [] : [`  Phone        exp://${host}:${getPorts(portOffset).app}`]),
    `  Dev console  ${urls.console}  (mail, and writing as a customer)`,
    `  Logs         ${getLogDirectory(portOffset)}`,
    '',
    'Sign in with a test login or any other address. The code is printed here and shown in the dev console.',
    '',
    ...Object.values(TEST_LOGINS).map(({ email, description }) => `  ${email.padEnd(26)}${description}`),
    '',
    'Ctrl-C stops everything and saves the data. To start again from the seed: npm run dev -- --reset',
  ];
  console.log(lines.join('\n'));
}
