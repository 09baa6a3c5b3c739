import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './copy-field.styles';
import { copyText } from './copy-text';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';

/** A read-only, left-to-right value such as a URL or a token, with a copy button. */
export function CopyField({ value, ...fieldProps }: FieldProps & { value: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = useDirection();
  return (
    <Field {...fieldProps}>
      <View style={styles.frame}>
        <Text
          selectable
          flex
          variant="secondary"
          direction="ltr"
          align={direction === 'rtl' ? 'end' : 'start'}
          style={styles.value}
        >
          {value}
        </Text>
        <IconButton
          icon="copy-outline"
          color="primary"
          label={t('fields.copyValue', { label: fieldProps.label })}
          onPress={() => copyText(value)}
        />
      </View>
    </Field>
  );
}
