import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { Text } from '@/components/ui/text';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const formSchema = OPERATIONS.registerChannelNumber.input.pick({ pin: true });

export function RegisterNumberSheet({ channelId, onClose }: { channelId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'registration' });
  const { mutateAsync: registerNumber } = useOperation('registerChannelNumber');
  const form = useForm({
    schema: formSchema,
    initialValues: { pin: '' },
    validate: (values) => ({ pin: formSchema.safeParse(values).success ? undefined : t('invalidPin') }),
    errorFields: { channel_pin_incorrect: 'pin' },
    onSubmit: ({ pin }) => registerNumber({ channelId, pin }),
  });
  return (
    <FormSheet form={form} title={t('action')} submitLabel={t('submit')} onClose={onClose}>
      <Text color="textMuted">{t('description')}</Text>
      <FormTextField name="pin" kind="identifier" inputMode="numeric" label={t('pin')} hint={t('pinHint')} />
    </FormSheet>
  );
}
