import type { ReactNode } from 'react';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row wrap gap="sm" justify="space-between">
      <Text color="textMuted">{label}</Text>
      <Text>{value}</Text>
    </Row>
  );
}
