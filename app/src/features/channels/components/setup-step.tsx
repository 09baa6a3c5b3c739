import type { PropsWithChildren, ReactNode } from 'react';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useStyles } from './channels.styles';

interface SetupStepProps {
  number: number;
  title: string;
  description?: string;
  isLast?: boolean;
}

export function SetupStep({ number, isLast, ...sectionProps }: PropsWithChildren<SetupStepProps>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center" gap="sm">
        <Column align="center" justify="center" style={styles.stepMarker}>
          <Text variant="secondary" weight="semibold" color="primary">
            {number}
          </Text>
        </Column>
        {!isLast && <Column style={styles.stepLine} />}
      </Column>
      <Column flex>
        <Section {...sectionProps} />
      </Column>
    </Row>
  );
}
