import { isHandoverRequest } from '@tafaddal/functions/src/features/auto-reply/handover/handover-request';
import * as z from 'zod';
import { isHeldOut, readRows } from './dataset';
import { formatMetrics, printTable } from './metrics';

const HANDOVER_FILES = ['handover.jsonl', 'handover-public-negatives.jsonl', 'handover-public-english.jsonl'];

const handoverRowSchema = z.object({ text: z.string(), dialect: z.string(), expected: z.boolean() });

export function evaluateHandover(dataDirectory: string): void {
  for (const fileName of HANDOVER_FILES) {
    const outcomes = readRows(dataDirectory, fileName, handoverRowSchema).map(({ text, dialect, expected }) => ({
      group: dialect,
      expected,
      actual: isHandoverRequest(text),
    }));
    const title = `isHandoverRequest on ${fileName}`;
    printTable(`${title}: all rows`, outcomes, formatMetrics);
    printTable(
      `${title}: held-out third`,
      outcomes.filter((_, index) => isHeldOut(index)),
      formatMetrics,
    );
  }
}
