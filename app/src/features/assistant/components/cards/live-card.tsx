import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import type { DocumentReference } from '@/infrastructure/firestore/query-builder';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from '../assistant.styles';

interface LiveCardProps<Item> {
  reference: DocumentReference<Item>;
  children(item: Item): ReactNode;
}

export function LiveCard<Item>({ reference, children }: LiveCardProps<Item>): ReactNode {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { data, error, refetch } = useLiveDocument(reference);
  if (data === null || error?.reason === 'permission_denied') return <Notice message={t('cards.unavailable')} />;
  if (data) return children(data);
  if (error) {
    return <Notice tone="danger" message={getErrorMessage(error)} action={{ label: t('retry'), onPress: refetch }} />;
  }
  return (
    <Card style={styles.loadingCard}>
      <Spinner />
    </Card>
  );
}
