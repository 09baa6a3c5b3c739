import type { Conversation, MessageTemplate, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryList } from '@/components/ui/query-list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { fillTemplate, TemplateForm } from './template-form';

interface TemplateSheetProps {
  conversation: WithId<Conversation>;
  onClose: () => void;
}

/** Lists the channel's approved WhatsApp templates, then asks for the selected one's parameters. */
export function TemplateSheet({ conversation, onClose }: TemplateSheetProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'templates' });
  const { data, error, refetch } = useOperationQuery('listMessageTemplates', { channelId: conversation.channelId });
  const [template, setTemplate] = useState<MessageTemplate | null>(null);
  return (
    <Sheet title={t('choose')} layout="fill" onClose={onClose}>
      <QueryList
        query={{ data: data?.templates, error, refetch }}
        keyExtractor={({ name, language }) => `${name}/${language}`}
        renderItem={({ item }) => (
          <ListRow hasChevron onPress={() => setTemplate(item)}>
            <Text numberOfLines={4}>{fillTemplate(item, [])}</Text>
          </ListRow>
        )}
        emptyState={<EmptyState icon="document-text-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {template && (
        <TemplateForm
          conversation={conversation}
          template={template}
          onSent={onClose}
          onClose={() => setTemplate(null)}
        />
      )}
    </Sheet>
  );
}
