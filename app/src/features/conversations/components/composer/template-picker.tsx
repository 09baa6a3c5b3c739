import type { MessageTemplate } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryList } from '@/components/ui/query-list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTemplateValues } from '@/features/conversations/hooks/template-values.hook';
import type { CustomerSummary } from '@/features/customers/services/customer-summary';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { fillTemplate, TemplateForm, type TemplateContent } from './template-form';

export interface TemplatePickerProps {
  customer: CustomerSummary;
  channelId: string;
  onSend: (content: TemplateContent) => unknown;
  onClose: () => void;
}

/** Lists the channel's approved WhatsApp templates, then asks for the selected one's parameters. */
export function TemplatePicker({ customer, channelId, onSend, onClose }: TemplatePickerProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'templates' });
  const { data, error, refetch } = useOperationQuery('listMessageTemplates', { channelId });
  const getKnownValues = useTemplateValues(customer);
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
          knownValues={getKnownValues(template.language)}
          template={template}
          onSend={async (content) => {
            await onSend(content);
            onClose();
          }}
          onClose={() => setTemplate(null)}
        />
      )}
    </Sheet>
  );
}
