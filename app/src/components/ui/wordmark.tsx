import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { ColorName } from '@/theme/colors';
import { Text } from './text';

export function Wordmark({ size = 20, color = 'primary' }: { size?: number; color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text weight="semibold" color={color} allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.6 }}>
      {t('appName')}
    </Text>
  );
}
