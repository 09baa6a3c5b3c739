import type { CatalogItem, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Switch } from '@/components/ui/switch';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function AvailabilitySwitch({ item }: { item: WithId<CatalogItem> }): ReactNode {
  const { t } = useTranslation('catalog');
  const { mutate, isPending, variables } = useOperation('setCatalogItemAvailability', { onError: showErrorToast });
  return (
    <Switch
      label={t('availabilityOf', { name: item.name })}
      value={isPending ? variables.available : item.available}
      // Two concurrent calls could commit in either order.
      onValueChange={(available) => !isPending && mutate({ catalogItemId: item.id, available })}
    />
  );
}
