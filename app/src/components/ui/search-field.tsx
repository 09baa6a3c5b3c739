import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { getTextDirection } from '@/infrastructure/i18n/direction';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useTheme } from '@/theme/theme.hook';
import { useStyles } from './field.styles';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useOptimisticText } from './optimistic-text.hook';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const layoutDirection = useDirection();
  const [isFocused, setIsFocused] = useState(false);
  const textBinding = useOptimisticText(props);
  const hasText = props.value !== '';

  return (
    <View style={[styles.frame, styles.search, isFocused && styles.focused]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        {...props}
        {...textBinding}
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // Text without letters is a phone number, whose digit groups would reverse from right to left.
        style={[
          styles.input,
          styles[layoutDirection],
          hasText && { writingDirection: getTextDirection(props.value) ?? 'ltr' },
        ]}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('actions.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
