import { statSync } from 'node:fs';
import path from 'node:path';
import { DatasetError } from './dataset';
import { evaluateGrounding, evaluateHandover } from './evaluate-detectors';
import { printModelReport } from './evaluate-model';

function resolveDataDirectory(argument: string | undefined): string {
  if (!argument) throw new DatasetError('data_directory is missing. Usage: npm run eval -- <data_directory>');
  // npm runs scripts in the package root; INIT_CWD is the directory in which the command was typed.
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!statSync(dataDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new DatasetError(`data_directory=${dataDirectory} does not exist or is not a directory`);
  }
  return dataDirectory;
}

async function runEvaluation(): Promise<void> {
  const dataDirectory = resolveDataDirectory(process.argv[2]);
  evaluateHandover(dataDirectory);
  evaluateGrounding(dataDirectory);
  if (process.env.AI_BASE_URL) await printModelReport(dataDirectory, process.env);
  else console.log('\nSet AI_BASE_URL, AI_API_KEY and AI_MODEL to evaluate a model on faq-queries.jsonl as well.');
}

runEvaluation().catch((error: unknown) => {
  console.error(error instanceof DatasetError ? error.message : error);
  process.exitCode = 1;
});
