import { CODE_LENGTH, isolateText } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { useForm } from '@/components/form/form.hook';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { CodeField } from '@/components/ui/code-field';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCurrentUser, useProject } from '@/infrastructure/session/session.hook';
import type { NamedMember } from '../services/team-list';

/** `code` is absent in the first step, which requests it. */
const transferSchema = OPERATIONS.transferOwnership.input.pick({ code: true }).partial();

function CodeStep({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('team');
  const { value, onChange, error } = useFormField<string>('code');
  const hint = t('transfer.codeSent', { email });
  const codeRequest = useOperation('requestOwnershipCode', {
    onSuccess: () => showToast({ message: hint }),
    onError: showErrorToast,
  });
  return (
    <>
      <CodeField autoFocus label={t('transfer.code')} hint={hint} value={value} error={error} onChangeText={onChange} />
      <Button
        variant="text"
        label={t('transfer.resendCode')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate({})}
      />
    </>
  );
}

export function TransferOwnershipSheet({ member, onClose }: { member: NamedMember; onClose: () => void }): ReactNode {
  const { t } = useTranslation('team');
  const name = isolateText(member.name);
  const projectName = isolateText(useProject().name);
  const email = isolateLtr(useCurrentUser().email);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { mutateAsync: requestCode } = useOperation('requestOwnershipCode');
  const { mutateAsync: transferOwnership } = useOperation('transferOwnership');
  const form = useForm({
    schema: transferSchema,
    initialValues: { code: '' },
    toInput: (values) => (isCodeSent ? values : {}),
    validate: ({ code }) => ({
      code: isCodeSent && code.length < CODE_LENGTH ? t('transfer.codeIncomplete', { length: CODE_LENGTH }) : undefined,
    }),
    errorFields: { code_incorrect: 'code', code_expired: 'code', code_attempts_exceeded: 'code' },
    async onSubmit({ code }) {
      if (code) {
        await transferOwnership({ memberId: member.id, code });
        showToast({ message: t('transfer.done', { name }) });
      } else {
        await requestCode({});
        form.resetForm();
        setIsCodeSent(true);
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('transfer.action')}
      submitLabel={isCodeSent ? t('transfer.action') : t('transfer.sendCode')}
      isDestructive={isCodeSent}
      closesOnSuccess={isCodeSent}
      onClose={onClose}
    >
      <Row gap="md">
        <Avatar name={member.name} seed={member.id} />
        <Column flex>
          <Text variant="label">{t('transfer.heading', { name, projectName })}</Text>
          <Text variant="secondary" color="textMuted">
            {member.invitedEmail}
          </Text>
        </Column>
      </Row>
      <Notice tone="warning" message={t('transfer.warning')} />
      {isCodeSent ? <CodeStep email={email} /> : <Text color="textMuted">{t('transfer.codeHint', { email })}</Text>}
    </FormSheet>
  );
}
