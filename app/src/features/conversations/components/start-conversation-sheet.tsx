import { useState, type ReactNode } from 'react';
import { useSearchInvalidation } from '@/features/customers/hooks/customer-search.hook';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { TemplatePicker, type TemplatePickerProps } from './composer/template-picker';

type StartConversationSheetProps = Omit<TemplatePickerProps, 'onSend'> & {
  onStarted: (conversationId: string) => void;
};

export function StartConversationSheet({ onStarted, ...pickerProps }: StartConversationSheetProps): ReactNode {
  const [messageId] = useState(createId);
  const { mutateAsync } = useOperation('startConversation', { onSuccess: useSearchInvalidation() });
  const target = { customerId: pickerProps.customer.id, channelId: pickerProps.channelId, messageId };
  return (
    <TemplatePicker
      {...pickerProps}
      onSend={async (content) => onStarted((await mutateAsync({ ...target, ...content })).conversationId)}
    />
  );
}
