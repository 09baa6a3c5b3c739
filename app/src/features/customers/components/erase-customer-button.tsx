import { isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { DeleteButton } from '@/components/ui/delete-button';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';

interface EraseCustomerButtonProps {
  customerId: string;
  title: string;
  /** Tells customers with similar names apart. */
  phoneLabel: string | null;
}

/** Renders only for the owner. Whatever shows the customer closes through its listener. */
export function EraseCustomerButton({ customerId, title, phoneLabel }: EraseCustomerButtonProps): ReactNode {
  const { t } = useTranslation('customers');
  const { type } = useProject();
  const isOwner = useHasAccess('owner');
  const eraseCustomer = useOperation('eraseCustomer', {
    onSuccess: () => showToast({ tone: 'success', message: t('erasure.done') }),
  });
  if (!isOwner) return null;

  const paragraphs = [phoneLabel, t('erasure.deleted'), t(`erasure.kept.${type}`)];
  return (
    <DeleteButton
      label={t('erasure.action')}
      confirmation={{
        title: t('erasure.title', { name: isolateText(title) }),
        message: paragraphs.filter(Boolean).join('\n\n'),
        confirmLabel: t('erasure.confirm'),
      }}
      onDelete={() => eraseCustomer.mutateAsync({ customerId })}
    />
  );
}
