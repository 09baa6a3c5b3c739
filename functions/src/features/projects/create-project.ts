import {
  DEFAULT_WAIT_THRESHOLD_MIN,
  findRegion,
  getFullGrant,
  LIMITS,
  OperationError,
  PROJECT_SCHEMA_VERSION,
} from '@tafaddal/domain';
import { PROJECTS } from '../../infrastructure/firestore/collections';
import { readDocument } from '../../infrastructure/firestore/read';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import { defineMutation } from '../../infrastructure/operations/define-operation';
import { addMember } from '../team/add-member';
import { appendAuditEvent } from '../team/append-audit-event';
import { assertCanOwnAnotherProject } from './owned-projects';

export const createProject = defineMutation('createProject', async ({ db, input, user, transaction, now }) => {
  const ref = getDocumentRef(db, PROJECTS, input.projectId);
  const existingProject = input.projectId ? await readDocument(ref, transaction) : null;
  if (existingProject?.ownerId === user.id) return { projectId: ref.id };
  if (existingProject) throw new OperationError('permission_denied', `projectId=${ref.id} is not available`);
  await assertCanOwnAnotherProject(user, transaction);

  transaction.create(ref, {
    ownerId: user.id,
    name: input.name,
    type: input.type,
    timezone: input.timezone,
    currency: input.currency ?? findRegion(input.timezone)?.currency ?? 'USD',
    hours: input.hours,
    businessInfo: '',
    knowledgeVersion: 0,
    waitThresholdMin: DEFAULT_WAIT_THRESHOLD_MIN,
    aiConsentAt: null,
    aiConsentUserId: null,
    aiDisclosureId: null,
    limits: { aiRequestsPerDay: LIMITS.aiRequestsPerDay, members: LIMITS.memberCount },
    deletionScheduledAt: null,
    schemaVersion: PROJECT_SCHEMA_VERSION,
    createdAt: now,
  });
  const context = { transaction, project: { ref, type: input.type }, now };
  addMember(context, user, { ...getFullGrant(), role: 'owner', invitedBy: null });
  appendAuditEvent(context, { type: 'project_created', actorUserId: user.id });
  return { projectId: ref.id };
});
