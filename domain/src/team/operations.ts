import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { codeSchema, emailSchema, idSchema, revisionShape } from '../operations/fields';
import type { ProjectType } from '../projects/project';
import { INBOX_SCOPES, PERMISSIONS, type Grant } from './member';
import type { MemberImpact } from './member-impact';

const permissionsSchema = z
  .array(z.enum(PERMISSIONS))
  .max(50)
  .transform((selected) => PERMISSIONS.filter((permission) => selected.includes(permission)));

export const inboxScopeSchema = z.enum(INBOX_SCOPES);

export interface InvitationSummary extends Grant {
  projectId: string;
  projectName: string;
  projectType: ProjectType;
  projectTimezone: string;
  inviterName: string;
  expiresAt: string;
}

const grantShape = { permissions: permissionsSchema, inboxScope: inboxScopeSchema.optional() };

export const teamOperations = {
  inviteMember: defineOperation('team', { ...revisionShape, email: emailSchema, ...grantShape }).withOutput<{
    memberId: string;
    emailSent: boolean;
  }>(),
  revokeInvitation: defineOperation('team', { ...revisionShape, memberId: idSchema }),
  listInvitations: defineOperation('user', {}).withOutput<{ invitations: InvitationSummary[] }>(),
  acceptInvitation: defineOperation('user', { projectId: idSchema }),
  declineInvitation: defineOperation('user', { projectId: idSchema }),
  updateMember: defineOperation('team', { ...revisionShape, memberId: idSchema, ...grantShape }),
  removeMember: defineOperation('owner', { ...revisionShape, memberId: idSchema }),
  /** A member may ask about themselves; asking about another member needs the right to manage them. */
  getMemberImpact: defineOperation('member', { memberId: idSchema }).withOutput<MemberImpact>(),
  requestOwnershipCode: defineOperation('owner', {}),
  transferOwnership: defineOperation('owner', { memberId: idSchema, code: codeSchema }),
  leaveProject: defineOperation('member', {}),
};
