import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { openLink } from '@/components/ui/open-link';
import { Row } from '@/components/ui/stack';

export function ExternalLinkButton({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Row>
      <Button label={label} icon="open-outline" variant="secondary" size="compact" onPress={() => openLink(url)} />
    </Row>
  );
}
