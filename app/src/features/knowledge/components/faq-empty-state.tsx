import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';

export function FaqEmptyState({ onSelectQuestion }: { onSelectQuestion: (question: string) => void }): ReactNode {
  const { t } = useTranslation('knowledge');
  const questions = ([useProject().type, 'location', 'payment'] as const).map((topic) => t(`suggestions.${topic}`));
  return (
    <EmptyState icon="help-circle-outline" title={t('empty.title')} message={t('empty.message')}>
      <Row gap="xs" justify="center" wrap>
        {questions.map((question) => (
          <Chip key={question} label={question} icon="add" onPress={() => onSelectQuestion(question)} />
        ))}
      </Row>
    </EmptyState>
  );
}
