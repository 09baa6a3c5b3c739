import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { openLink } from '@/components/ui/open-link';
import { Row } from '@/components/ui/stack';
import { useDependencies } from '@/infrastructure/dependencies';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function PrivacyPolicyLink(): ReactNode {
  const { t } = useTranslation('auth');
  const { privacyPolicyUrl } = useDependencies();
  if (!privacyPolicyUrl) return null;
  return (
    <Row justify="center">
      <Button variant="text" size="compact" label={t('privacyPolicy')} onPress={() => openLink(privacyPolicyUrl)} />
    </Row>
  );
}
