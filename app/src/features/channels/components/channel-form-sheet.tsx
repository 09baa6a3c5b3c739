import { CHANNEL_CAPABILITIES, hasProvider, type Channel, type ChannelKind, type WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Text } from '@/components/ui/text';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { CredentialSteps } from './credential-steps';

const formSchema = OPERATIONS.connectChannel.input.omit({ projectId: true });

export interface ChannelFormSheetProps {
  kind: ChannelKind;
  /** The channel to reconnect. */
  channel?: WithId<Channel>;
  onConnected?: (channelId: string) => void;
  onClose: () => void;
}

export function ChannelFormSheet({
  title,
  kind,
  channel,
  onConnected,
  onClose,
}: ChannelFormSheetProps & { title: string }): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const kindName = t(`common:channelKinds.${kind}`);
  const { mutateAsync: connectChannel } = useOperation('connectChannel');
  const form = useEditForm({
    schema: formSchema,
    record: channel,
    getValues: (record): { kind: ChannelKind; name: string } => ({
      kind,
      name: record?.name ?? kindName,
      ...Object.fromEntries(CHANNEL_CAPABILITIES[kind].credentials.map((field) => [field, ''])),
      ...(channel && hasProvider(kind) && { externalId: channel.externalId }),
    }),
    fields: { kind: null, name: { label: t('form.name') } },
    onSubmit: async (input, { recordId }) => {
      // Adding an account that the project once had reconnects its channel, so only an edit has a revision.
      const expectedRevision = input.expectedRevision ?? undefined;
      const setup = await connectChannel({ ...input, channelId: recordId, expectedRevision });
      onConnected?.(setup.channelId);
    },
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t(hasProvider(kind) ? 'form.submit' : 'form.createWebchat')}
      onClose={onClose}
    >
      {hasProvider(kind) ? (
        <CredentialSteps kind={kind} isReconnecting={channel !== undefined} />
      ) : (
        <Text color="textMuted">{t('form.webchatIntroduction')}</Text>
      )}
      <FormTextField name="name" label={t('form.name')} hint={t('form.nameHint')} />
    </FormSheet>
  );
}
