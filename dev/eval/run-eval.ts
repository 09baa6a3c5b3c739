import { runMain } from '../../scripts/run-main';
import { resolveDataDirectory } from './dataset';
import { evaluateHandover } from './evaluate-detectors';
import { printModelReport } from './evaluate-model';

runMain(async () => {
  const dataDirectory = resolveDataDirectory(process.argv[2], 'eval');
  evaluateHandover(dataDirectory);
  if (process.env.AI_BASE_URL) await printModelReport(dataDirectory, process.env);
  else console.log('\nSet AI_BASE_URL, AI_API_KEY and AI_MODEL to evaluate a model on faq-queries.jsonl as well.');
});
