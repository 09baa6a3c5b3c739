import type { PropsWithChildren, ReactNode } from 'react';
import { Button, type ButtonAction } from './button';
import { useStyles } from './section.styles';
import { Column, Row } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  description?: string;
  action?: ButtonAction;
}

export function Section({ title, description, action, children }: PropsWithChildren<SectionProps>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="sm">
        <Column flex>
          <Text role="heading" aria-level={2} variant="label">
            {title}
          </Text>
          {description ? (
            <Text variant="secondary" color="textMuted">
              {description}
            </Text>
          ) : null}
        </Column>
        {action && (
          <Button
            variant="text"
            size="compact"
            accessibilityLabel={`${action.label}: ${title}`}
            style={styles.action}
            {...action}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}
