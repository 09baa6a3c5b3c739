import type { ColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useTheme } from '@/theme/theme.hook';

export function Spinner({ color = 'primary', size }: { color?: ColorName; size?: 'small' | 'large' }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors[color]} size={size} />;
}
