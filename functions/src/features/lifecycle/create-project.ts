import {
  DEFAULT_WAIT_THRESHOLD_MIN,
  findRegion,
  getFullGrant,
  LIMITS,
  OperationError,
  PROJECT_SCHEMA_VERSION,
} from '@tafaddal/domain';
import { assertCanOwnAnotherProject } from '@server/features/projects/owned-projects';
import { addMember } from '@server/features/team/add-member';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { recordAuditEvent } from '@server/shared/record-audit-event';

export const createProject = defineMutation('createProject', async ({ db, input, user, transaction, now }) => {
  const ref = getDocumentRef(db, PROJECTS, input.projectId);
  const existingProject = input.projectId ? await readDocument(ref, transaction) : null;
  const { name, type, timezone, hours, currency = findRegion(timezone)?.currency ?? 'USD' } = input;
  if (existingProject && existingProject.ownerId !== user.id) {
    throw new OperationError('permission_denied', `projectId=${ref.id} is not available`);
  }
  const fields = reviseFields(existingProject, { name, type, timezone, currency, hours }, null);
  if (existingProject) return { projectId: ref.id };
  await assertCanOwnAnotherProject(user, transaction);

  transaction.create(ref, {
    ownerId: user.id,
    ...fields,
    businessInfo: '',
    knowledgeVersion: 0,
    waitThresholdMin: DEFAULT_WAIT_THRESHOLD_MIN,
    aiConsentAt: null,
    aiConsentUserId: null,
    aiDisclosureId: null,
    limits: {
      aiRequestsPerDay: LIMITS.aiRequestsPerDay,
      members: LIMITS.memberCount,
      storageBytes: LIMITS.projectAttachmentBytes,
    },
    deletionScheduledAt: null,
    schemaVersion: PROJECT_SCHEMA_VERSION,
    createdAt: now,
  });
  const context = { transaction, project: { ref, type: input.type }, now };
  addMember(context, user, { ...getFullGrant(), role: 'owner', invitedBy: null });
  await recordAuditEvent(context, { type: 'project_created', actorUserId: user.id });
  return { projectId: ref.id };
});
