import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useSuggestions } from '../hooks/suggestions.hook';
import { useStyles } from './assistant.styles';

export function Welcome({ canSend, onSend }: { canSend: boolean; onSend(text: string): void }): ReactNode {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { questions, examples } = useSuggestions();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.history}>
      <Column gap="lg" style={styles.welcome}>
        <Column gap="sm" align="center">
          <IconTile icon="sparkles" tone="assistant" size={56} />
          <Text role="heading" aria-level={2} variant="title" align="center">
            {t('welcome.title')}
          </Text>
          <Text color="textMuted" align="center">
            {t(questions.length > 0 ? 'welcome.message' : 'welcome.noAccess')}
          </Text>
        </Column>
        {questions.length > 0 && (
          <>
            <Row role="group" aria-label={t('suggestionsLabel')} wrap justify="center" style={styles.suggestions}>
              {questions.map((question) => (
                <Chip key={question} label={question} disabled={!canSend} onPress={() => onSend(question)} />
              ))}
            </Row>
            <Column gap="xs">
              <Text variant="secondary" weight="semibold" color="textMuted" align="center">
                {t('examples.title')}
              </Text>
              {examples.map((example) => (
                <Text key={example} variant="secondary" color="textMuted" align="center">
                  {example}
                </Text>
              ))}
            </Column>
          </>
        )}
      </Column>
    </ScrollView>
  );
}
