import type { Conversation, MessageTemplate, WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { use, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SeenSequenceContext } from '@/features/conversations/hooks/seen-sequence.hook';
import { enqueueSend } from '@/features/conversations/services/send-queue.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { MessageText } from '../messages/message-text';

const templateUseSchema = OPERATIONS.sendMessage.input.shape.template.unwrap();

/** Replaces each `{{n}}` with its parameter, or with `[n]` while that parameter is empty. */
export function fillTemplate({ body }: MessageTemplate, parameters: string[]): string {
  return body.replace(/\{\{\s*(\d+)\s*\}\}/g, (_, number: string) => parameters[Number(number) - 1] || `[${number}]`);
}

interface TemplateFormProps {
  conversation: WithId<Conversation>;
  template: MessageTemplate;
  onSent: () => void;
  onClose: () => void;
}

export function TemplateForm({ conversation, template, onSent, onClose }: TemplateFormProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { name, language, parameterCount } = template;
  const lastSeenSequence = use(SeenSequenceContext);
  const form = useForm({
    schema: templateUseSchema,
    initialValues: { name, language, parameters: Array<string>(parameterCount).fill('') },
    async onSubmit(templateUse) {
      const text = fillTemplate(template, templateUse.parameters);
      enqueueSend({
        projectId: conversation.projectId,
        conversationId: conversation.id,
        customerName: conversation.customerName,
        text,
        files: [],
        template: templateUse,
        lastSeenSequence,
      });
      onSent();
    },
  });

  return (
    <FormSheet form={form} title={t('templates.title')} submitLabel={t('composer.send')} onClose={onClose}>
      <Section title={t('templates.preview')} description={t('templates.cost')}>
        <Card variant="filled">
          <MessageText text={fillTemplate(template, form.values.parameters)} />
        </Card>
      </Section>
      {form.values.parameters.map((_, index) => (
        <FormTextField
          key={index}
          name={`parameters.${index}`}
          label={t('templates.parameter', { number: index + 1 })}
        />
      ))}
    </FormSheet>
  );
}
