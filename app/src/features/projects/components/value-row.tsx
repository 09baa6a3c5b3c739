import type { ReactNode } from 'react';
import { Row } from '../../../components/ui/stack';
import { Text } from '../../../components/ui/text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row gap="lg" align="flex-start">
      <Text color="textMuted">{label}</Text>
      <Text flex align="end">
        {value}
      </Text>
    </Row>
  );
}
