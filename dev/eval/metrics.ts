export interface Outcome {
  expected: boolean;
  actual: boolean;
}

export function formatRate(count: number, total: number): string {
  return total === 0 ? '-' : `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

export function formatMetrics(outcomes: Outcome[]): Record<'precision' | 'recall' | 'falsePositiveRate', string> {
  const positives = outcomes.filter(({ expected }) => expected);
  const truePositiveCount = positives.filter(({ actual }) => actual).length;
  const predictedCount = outcomes.filter(({ actual }) => actual).length;
  return {
    precision: formatRate(truePositiveCount, predictedCount),
    recall: formatRate(truePositiveCount, positives.length),
    falsePositiveRate: formatRate(predictedCount - truePositiveCount, outcomes.length - positives.length),
  };
}

export function printTable<Row extends { group: string }>(
  title: string,
  outcomes: Row[],
  formatColumns: (outcomes: Row[]) => Record<string, string>,
): void {
  const groups = [...new Set(outcomes.map(({ group }) => group))];
  const groupRows = groups.map((group) => [
    group,
    formatColumns(outcomes.filter((outcome) => outcome.group === group)),
  ]);
  console.log(`\n${title} (${outcomes.length} rows)`);
  console.table({ ...Object.fromEntries(groupRows), total: formatColumns(outcomes) });
}
