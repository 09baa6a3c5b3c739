import type { ImportKind } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { saveFile } from '@/infrastructure/files/device-files';
import { useLocale } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function SampleButton({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  const locale = useLocale();
  const sample = useOperation('getImportSample', { onSuccess: saveFile, onError: showErrorToast });
  return (
    <Button
      variant="text"
      icon="download-outline"
      label={t('sample')}
      isLoading={sample.isPending}
      onPress={() => sample.mutate({ kind, locale })}
    />
  );
}
