import { isCustomerErased, type CustomerLink, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useNoticeOffer } from '../hooks/notice-offer.hook';

export function TellCustomerButton({ record }: { record: WithId<Pick<CustomerLink, 'customerId'>> }): ReactNode {
  const action = useNoticeOffer()(record.id);
  if (isCustomerErased(record)) return null;
  return action && <Button variant="secondary" size="compact" {...action} />;
}
