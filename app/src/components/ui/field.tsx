import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useAnnouncement } from './announcement.hook';
import { Column, Row } from './stack';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  /** Takes the remaining width of a row. */
  flex?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  flex,
  descriptionId,
  children,
}: PropsWithChildren<FieldProps & { descriptionId?: string }>): ReactNode {
  const { t } = useTranslation();
  const description = error || hint;
  useAnnouncement(error);
  return (
    <Column gap="xs" flex={flex}>
      {!isLabelHidden && (
        <Row gap="sm" align="baseline" wrap>
          <Text variant="label">{label}</Text>
          {isOptional && (
            <Text variant="caption" color="textMuted">
              {t('fields.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {description ? (
        <Text
          id={descriptionId}
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textMuted'}
        >
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
