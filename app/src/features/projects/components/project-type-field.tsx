import { PROJECT_TYPES, type ProjectType } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { PROJECT_TYPE_ICONS } from '@/components/ui/project-type-icons';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useWrappingColumnStyle } from '@/components/ui/word-wrap';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './project-type-field.styles';

const MIN_OPTION_WIDTH = 120;

export function ProjectTypeField(): ReactNode {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const columnStyle = useWrappingColumnStyle(MIN_OPTION_WIDTH);
  const { value, onChange } = useFormField<ProjectType>('type');
  return (
    <Field label={t('fields.type')} hint={t('fields.typeHint')}>
      <Row role="radiogroup" aria-label={t('fields.type')} gap="sm" align="stretch" wrap>
        {PROJECT_TYPES.map((type) => {
          const isSelected = type === value;
          return (
            <Pressable
              key={type}
              role="radio"
              aria-label={t(`types.${type}`)}
              aria-checked={isSelected}
              feedback={isSelected ? 'dim' : 'highlight'}
              onPress={() => onChange(type)}
              style={[styles.option, columnStyle, isSelected && styles.selected]}
            >
              <Row gap="sm">
                <Icon name={PROJECT_TYPE_ICONS[type]} color={isSelected ? 'primary' : 'textMuted'} />
                <Text flex variant="label">
                  {t(`types.${type}`)}
                </Text>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'primary' : 'outline'}
                />
              </Row>
              <Text variant="secondary" color="textMuted">
                {t(`typeDetails.${type}`)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Field>
  );
}
