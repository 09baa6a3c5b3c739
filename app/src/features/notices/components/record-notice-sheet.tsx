import { hasProvider, LIMITS } from '@tafaddal/domain';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Paragraph } from '@/components/ui/paragraph';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showErrorToast } from '@/components/ui/toast.store';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useSendNotice } from '../hooks/send-notice.hook';
import type { NoticeRequest } from '../services/record-notice.store';

export function RecordNoticeSheet({
  recordId,
  unsentReason,
  onClose,
}: NoticeRequest & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['notices', 'common']);
  const project = useProject();
  const query = useOperationQuery('previewRecordNotice', { recordId }, { gcTime: 0 });
  const { route, noticeId, customerName: name = null, customerPhone: phone = null } = query.data ?? {};
  const customerTitle = useCustomerTitle({ name, phone });
  const channel = useChannels().data?.find(({ id }) => route?.type !== 'none' && id === route?.channelId);
  const sendNotice = useSendNotice();
  const [edit, setEdit] = useState<{ text: string; noticeId: string | undefined }>();
  const [failure, setFailure] = useState(unsentReason);
  const [isSending, setIsSending] = useState(false);
  const canSend = route !== undefined && route.type !== 'none';
  const isHosted = channel !== undefined && !hasProvider(channel.kind);
  const routeHint =
    canSend && channel
      ? t(`routes.${isHosted ? 'hosted' : route.type}`, { channel: t(`common:channelKinds.${channel.kind}`) })
      : '';
  const sentEdit = route?.type === 'text' ? edit : undefined;

  async function submitNotice(): Promise<void> {
    setIsSending(true);
    const nextFailure = await sendNotice({ recordId, noticeId, ...sentEdit });
    if (!nextFailure) return onClose();
    setFailure(nextFailure);
    setIsSending(false);
    const { data } = await query.refetch();
    setEdit((current) => current && { ...current, noticeId: data?.noticeId });
  }

  return (
    <Sheet
      title={t('tell')}
      subtitle={query.data && customerTitle}
      isDirty={edit !== undefined && edit.text !== query.data?.text}
      onClose={() => !isSending && onClose()}
      footer={
        (canSend || phone) && (
          <>
            {canSend && (
              <Button
                flex
                label={t('send')}
                isLoading={isSending}
                disabled={sentEdit?.text.trim() === ''}
                onPress={submitNotice}
              />
            )}
            {phone && (!canSend || failure || isHosted) ? (
              <Button
                flex
                variant={canSend ? 'secondary' : 'primary'}
                icon="call-outline"
                label={t('call')}
                onPress={() => openURL(`tel:${phone}`).catch(showErrorToast)}
              />
            ) : null}
          </>
        )
      }
    >
      {unsentReason ? <Notice tone="success" message={t(`saved.${project.type}`)} /> : null}
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <QueryState query={query}>
        {({ route, text }) => {
          if (route.type === 'none') {
            return <Notice tone="warning" title={t('unreachable')} message={t(`obstacles.${route.obstacle}`)} />;
          }
          return route.type === 'text' ? (
            <TextField
              multiline
              lineCount={8}
              direction="rtl"
              maxLength={LIMITS.messageTextLength}
              label={t('text')}
              hint={routeHint}
              value={edit?.text ?? text}
              onChangeText={(editedText) => setEdit({ noticeId, ...edit, text: editedText })}
            />
          ) : (
            <>
              <Card variant="filled">
                <Paragraph text={text} />
              </Card>
              <Notice message={routeHint} />
            </>
          );
        }}
      </QueryState>
    </Sheet>
  );
}
