import { listPassages, needsTranslation, type PassageTranslation } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { Card } from '@/components/ui/card';
import { Paragraph } from '@/components/ui/paragraph';
import { Section } from '@/components/ui/section';
import { TranslationField } from '@/features/knowledge/components/translation-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';

/** Shows how `businessInfo` is split. The form's `passageTranslations` holds only the user's own corrections. */
export function PassageList({ businessInfo }: { businessInfo: string }): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'businessInfo' });
  const { passageTranslations } = useProject();
  const { value: corrections, onChange } = useFormField<PassageTranslation[]>('passageTranslations');
  const passages = listPassages({ businessInfo, passageTranslations });
  if (passages.length === 0) return null;
  return (
    <Section title={t('passages')} description={t('passagesHint')}>
      {passages.map((source, index) => {
        const passage = source.answer;
        return (
          <Card key={index} variant="filled" testID="passage">
            <Paragraph text={passage} />
            {needsTranslation(source) && (
              <TranslationField
                label={t('translation')}
                storedText={source.translation && source.translation.answer}
                correction={corrections.find((item) => item.passage === passage)?.translation ?? undefined}
                lineCount={3}
                onChange={(translation) =>
                  onChange([...corrections.filter((item) => item.passage !== passage), { passage, translation }])
                }
              />
            )}
          </Card>
        );
      })}
    </Section>
  );
}
