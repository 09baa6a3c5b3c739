import { getStorageLevel, type StorageUsage } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useByteFormatter } from '../hooks/byte-formatter.hook';
import { STORAGE_TONES } from './storage-tones';

export function StorageUsageCard({ usage }: { usage: StorageUsage }): ReactNode {
  const { t } = useTranslation('attachments', { keyPrefix: 'usage' });
  const formatBytes = useByteFormatter();
  const { usedBytes, quotaBytes } = usage;
  const level = getStorageLevel(usage);
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">{t('title')}</Text>
        <Text color="textMuted">{t('amount', { used: formatBytes(usedBytes), quota: formatBytes(quotaBytes) })}</Text>
      </Row>
      <Meter value={usedBytes} limit={quotaBytes} tone={STORAGE_TONES[level]} />
      <Text variant="secondary" color={level === 'full' ? 'danger' : 'textMuted'}>
        {t(level)}
      </Text>
    </Card>
  );
}
