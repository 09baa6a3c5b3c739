import { isolateDigitGroups } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Text } from './text';

/** `text` is a result of `isolateDigitGroups`. Returns the children of a `Text`. */
export function emphasizeLines(text: string, boldLines: string[]): ReactNode {
  if (boldLines.length === 0) return text;
  return text.split(/(\n)/).map((line, index) =>
    boldLines.some((boldLine) => isolateDigitGroups(boldLine) === line) ? (
      <Text key={index} weight="semibold">
        {line}
      </Text>
    ) : (
      line
    ),
  );
}
