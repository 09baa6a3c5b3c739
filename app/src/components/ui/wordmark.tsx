import type { ColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Text } from './text';

export function Wordmark({ size = 20, color = 'primary' }: { size?: number; color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text weight="semibold" color={color} allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.6 }}>
      {t('appName')}
    </Text>
  );
}
