import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { confirmDiscard } from '../ui/confirmation.store';
import { Paragraph } from '../ui/paragraph';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { useFormField } from './form-field.hook';
import type { StoredChange } from './form.hook';

/** A colleague's value of one field of the enclosing form, which the user can copy from or take instead of theirs. */
export function ConflictDetails({ change: { name, label, value, text } }: { change: StoredChange }): ReactNode {
  const { t } = useTranslation();
  const field = useFormField(name);
  const title = t('conflict.storedValue', { label });

  async function applyStoredValue(): Promise<void> {
    if (await confirmDiscard()) field.onChange(value);
  }

  return (
    <Card variant="filled">
      <Column gap="sm" role="group" aria-label={title}>
        <Text variant="secondary" weight="semibold" color="warning">
          {title}
        </Text>
        <Paragraph selectable text={text || t('conflict.emptyValue')} color={text ? 'text' : 'textMuted'} />
        {!isEqual(field.value, value) && (
          <Button variant="secondary" size="compact" label={t('conflict.useStored')} onPress={applyStoredValue} />
        )}
      </Column>
    </Card>
  );
}
