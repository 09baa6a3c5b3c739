import { isWebUrl, type MessageReferral } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { openLink } from '@/components/ui/open-link';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { MessageCard } from './message-card';

export function ReferralCard({ referral }: { referral: MessageReferral }): ReactNode {
  const { t } = useTranslation('conversations');
  const { headline, body, link, productId } = referral;
  return (
    <MessageCard
      role="link"
      leading={<IconTile icon={productId ? 'pricetag' : 'megaphone'} />}
      title={t(productId ? 'referral.product' : 'referral.ad')}
      subtitle={[productId, headline, body].filter(Boolean).join('\n')}
      onPress={isWebUrl(link) ? () => openLink(link) : undefined}
    />
  );
}
