import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { useCustomerTitle, usePhoneLabel } from '../hooks/customer-labels.hook';
import type { CustomerSummary } from '../services/customer-summary';
import { BlockedBadge } from './blocked-badge';
import { StandingNote } from './standing-note';

interface CustomerRowProps {
  customer: CustomerSummary;
  onPress?: () => void;
}

export function CustomerRow({ customer, ...rowProps }: CustomerRowProps): ReactNode {
  const title = useCustomerTitle(customer);
  const phoneLabel = usePhoneLabel(customer.name ? customer.phone : null);
  return (
    <ListRow
      {...rowProps}
      title={title}
      subtitle={phoneLabel ?? undefined}
      lineCount={1}
      leading={<Avatar name={customer.name} seed={customer.id} channelKind={customer.channelKind} />}
      trailing={customer.blocked && <BlockedBadge />}
    >
      <StandingNote note={customer.note} variant="line" />
    </ListRow>
  );
}
