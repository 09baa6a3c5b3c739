import type { RecordNotice } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Paragraph } from '@/components/ui/paragraph';
import { SwitchRow } from '@/components/ui/switch';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { DraftConfirmation } from '../hooks/draft-confirmation.hook';

export function ConfirmationField({
  draft,
  notice,
}: {
  draft: DraftConfirmation;
  notice: RecordNotice | null;
}): ReactNode {
  const { t } = useTranslation('notices');
  return (
    draft.canSend && (
      <Card variant="filled">
        <SwitchRow label={t('confirmation.label')} value={draft.willSend} onValueChange={draft.setWillSend} />
        {draft.willSend && notice && <Paragraph text={notice.text} />}
      </Card>
    )
  );
}
