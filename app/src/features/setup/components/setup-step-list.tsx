import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { SetupStep } from '../hooks/setup-steps.hook';

export function SetupStepList({ steps }: { steps: SetupStep[] }): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <RowGroup>
      {steps.map(({ title, isDone, hint, onPress }) => (
        <ListRow
          key={title}
          testID="setup-step"
          title={title}
          titleColor={isDone ? 'textMuted' : 'text'}
          leading={
            isDone ? (
              <Icon name="checkmark-circle" color="success" label={t('completed')} />
            ) : (
              <Icon name="ellipse-outline" color="outline" />
            )
          }
          hasChevron
          onPress={onPress}
        >
          {!isDone && hint ? (
            <Text variant="secondary" color="textMuted">
              {hint}
            </Text>
          ) : null}
        </ListRow>
      ))}
    </RowGroup>
  );
}
