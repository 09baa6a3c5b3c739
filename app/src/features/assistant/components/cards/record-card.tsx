import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from '../assistant.styles';

export interface ChoiceProps {
  /** Set while the assistant asks which card is meant. A press then chooses the card instead of opening it. */
  onChoose?(title: string): void;
}

interface RecordCardProps extends ChoiceProps {
  title: string;
  leading: ReactNode;
  badge?: ReactNode;
  /** Controls outside the pressable area. */
  actions?: ReactNode;
  onOpen(): void;
}

export function RecordCard({
  title,
  leading,
  badge,
  actions,
  onOpen,
  onChoose,
  children,
}: PropsWithChildren<RecordCardProps>): ReactNode {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <Card testID="record-card" variant={onChoose ? 'highlighted' : 'outlined'} style={styles.recordCard}>
      <Pressable style={styles.recordContent} onPress={onChoose ? () => onChoose(title) : onOpen}>
        {leading}
        <Column flex>
          <Row gap="sm">
            <Text flex variant="label" numberOfLines={1}>
              {title}
            </Text>
            {badge}
          </Row>
          {children}
        </Column>
        {onChoose && <Icon name="radio-button-off" color="primary" label={t('cards.choose')} />}
      </Pressable>
      {!onChoose && actions}
    </Card>
  );
}
