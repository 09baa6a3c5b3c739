import {
  canGrant,
  getGrant,
  getPresetGrant,
  restrictInboxGrant,
  type Grant,
  type Principal,
  type ProjectType,
} from '@tafaddal/domain';
import { inboxScopeSchema, OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Column } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { useChannelListFormatter } from '../hooks/channel-list-formatter.hook';
import { useInviteMember } from '../hooks/invite-member.hook';
import { useSaveGrant } from '../hooks/save-grant.hook';
import type { NamedMember } from '../services/team-list';
import { AccessPreview } from './access-preview';
import { PermissionSwitches } from './permission-switches';
import { RolePicker } from './role-picker';

const memberSchema = OPERATIONS.inviteMember.input.omit({ projectId: true }).extend({ inboxScope: inboxScopeSchema });

function getDefaultGrant(grantor: Principal, projectType: ProjectType): Grant {
  const agentGrant = restrictInboxGrant(grantor, getPresetGrant('agent', projectType));
  return canGrant(grantor, agentGrant) ? agentGrant : { ...agentGrant, permissions: [] };
}

interface MemberSheetProps {
  /** The member or invitation to edit. Without it, the sheet creates an invitation. */
  member?: NamedMember;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation('team');
  const defaultGrant = getDefaultGrant(useMember(), useProject().type);
  const formatChannels = useChannelListFormatter();
  const inviteMember = useInviteMember();
  const saveGrant = useSaveGrant();
  const form = useEditForm({
    schema: memberSchema,
    record: member,
    getValues: (record) => ({ email: record?.invitedEmail ?? '', ...getGrant(record ?? defaultGrant) }),
    fields: {
      email: null,
      permissions: { label: t('form.editTitle'), getItemKey: (permission) => permission },
      inboxScope: { label: t('form.scope'), format: ({ inboxScope }) => t(`scopes.${inboxScope}`) },
      channelIds: { label: t('channels.label'), format: formatChannels },
    },
    errorFields: { cannot_invite_self: 'email', already_member: 'email' },
    onSubmit: ({ expectedRevision, ...input }, { record }) =>
      record ? saveGrant(record, getGrant(input)) : inviteMember(input.email, getGrant(input)),
  });
  const grant = getGrant(form.values);
  const setGrant = (nextGrant: Grant): void => void form.setValues({ ...form.values, ...nextGrant });

  return (
    <FormSheet
      form={form}
      title={member ? t('form.editTitle') : t('form.inviteTitle')}
      subtitle={member?.name}
      submitLabel={member ? undefined : t('form.send')}
      onClose={onClose}
    >
      {!member && <FormTextField name="email" kind="email" label={t('form.email')} autoComplete="off" />}
      <Column>
        <RolePicker grant={grant} onChange={setGrant} />
        <PermissionSwitches grant={grant} initialPermissions={form.initialValues.permissions} onChange={setGrant} />
      </Column>
      <AccessPreview grant={grant} isNewInvitation={!member} />
    </FormSheet>
  );
}
