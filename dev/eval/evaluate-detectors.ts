import { isHandoverRequest } from '@tafaddal/functions/src/features/auto-reply/handover/handover-request';
import { isReplyGrounded } from '@tafaddal/functions/src/infrastructure/ai/grounding/reply-grounding';
import * as z from 'zod';
import { isHeldOut, readRows } from './dataset';
import { formatMetrics, printTable, type Outcome } from './metrics';

const HANDOVER_FILES = ['handover.jsonl', 'handover-public-negatives.jsonl', 'handover-public-english.jsonl'];
const GROUNDING_FILE = 'grounding.jsonl';

const handoverRowSchema = z.object({ text: z.string(), dialect: z.string(), expected: z.boolean() });
const groundingRowSchema = z.object({
  sources: z.array(z.string()),
  reply: z.string(),
  expected: z.enum(['grounded', 'ungrounded']),
  kind: z.string(),
});

interface GroupedOutcome extends Outcome {
  group: string;
}

type FormatColumns = (outcomes: Outcome[]) => Record<string, string>;

function printReport(title: string, outcomes: GroupedOutcome[], formatColumns: FormatColumns): void {
  const heldOutOutcomes = outcomes.filter((_, index) => isHeldOut(index));
  printTable(`${title}: all rows`, outcomes, formatColumns);
  printTable(`${title}: held-out third`, heldOutOutcomes, formatColumns);
}

export function evaluateHandover(dataDirectory: string): void {
  for (const fileName of HANDOVER_FILES) {
    const outcomes = readRows(dataDirectory, fileName, handoverRowSchema).map(({ text, dialect, expected }) => ({
      group: dialect,
      expected,
      actual: isHandoverRequest(text),
    }));
    printReport(`isHandoverRequest on ${fileName}`, outcomes, formatMetrics);
  }
}

/** The positive class is a rejected reply. */
export function evaluateGrounding(dataDirectory: string): void {
  const outcomes = readRows(dataDirectory, GROUNDING_FILE, groundingRowSchema).map((row) => ({
    group: row.kind,
    expected: row.expected === 'ungrounded',
    actual: !isReplyGrounded(row.reply, row.sources),
  }));
  printReport(`isReplyGrounded on ${GROUNDING_FILE}`, outcomes, (groupOutcomes) => {
    const { recall, falsePositiveRate } = formatMetrics(groupOutcomes);
    return { ungroundedRejected: recall, groundedRejected: falsePositiveRate };
  });
}
