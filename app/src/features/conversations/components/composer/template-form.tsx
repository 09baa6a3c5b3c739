import type { MessageTemplate, TemplateUse } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import type { TemplateValues } from '@/features/conversations/hooks/template-values.hook';
import { inferFieldKinds } from '@/features/conversations/services/template-fields';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { MessageText } from '../messages/message-text';

const templateUseSchema = OPERATIONS.sendMessage.input.shape.template.unwrap();

/** Replaces each `{{n}}` with its parameter, or with `[n]` while that parameter is empty. */
export function fillTemplate({ body }: MessageTemplate, parameters: string[]): string {
  return body.replace(/\{\{\s*(\d+)\s*\}\}/g, (_, number: string) => parameters[Number(number) - 1] || `[${number}]`);
}

export interface TemplateContent {
  text: string;
  template: TemplateUse;
}

interface TemplateFormProps {
  template: MessageTemplate;
  knownValues: TemplateValues;
  onSend: (content: TemplateContent) => Promise<void>;
  onClose: () => void;
}

export function TemplateForm({ template, knownValues, onSend, onClose }: TemplateFormProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { name, language } = template;
  const fieldKinds = inferFieldKinds(template);
  const form = useForm({
    schema: templateUseSchema,
    initialValues: { name, language, parameters: fieldKinds.map((kind) => (kind && knownValues[kind]) ?? '') },
    onSubmit: (templateUse) => onSend({ text: fillTemplate(template, templateUse.parameters), template: templateUse }),
  });

  return (
    <FormSheet form={form} title={t('templates.title')} submitLabel={t('composer.send')} onClose={onClose}>
      <Section title={t('templates.preview')} description={t('templates.cost')}>
        <Card variant="filled">
          <MessageText text={fillTemplate(template, form.values.parameters)} />
        </Card>
      </Section>
      {fieldKinds.map((kind, index) => (
        <FormTextField
          key={index}
          name={`parameters.${index}`}
          label={kind ? t(`templates.fields.${kind}`) : t('templates.parameter', { number: index + 1 })}
        />
      ))}
    </FormSheet>
  );
}
