import {
  DEFAULT_WAIT_THRESHOLD_MIN,
  findRegion,
  getFullGrant,
  LIMITS,
  OperationError,
  PROJECT_SCHEMA_VERSION,
} from '@tafaddal/domain';
import { MEMBERS, PROJECTS, STAFF } from '../../infrastructure/firestore/collections';
import { readDocument } from '../../infrastructure/firestore/read';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import { defineMutation } from '../../infrastructure/operations/define-operation';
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
  transaction.create(getDocumentRef(ref, MEMBERS, user.id), {
    projectId: ref.id,
    userId: user.id,
    role: 'owner',
    status: 'active',
    ...getFullGrant(),
    invitedEmail: user.email,
    invitedBy: null,
    expiresAt: null,
    aiConsentAt: null,
    aiDisclosureId: null,
    createdAt: now,
  });
  transaction.create(getDocumentRef(ref, STAFF, user.id), {
    displayName: user.displayName,
    hasAccount: true,
    active: true,
    assignable: true,
    bookable: input.type === 'clinic',
  });
  transaction.update(user.ref, { lastProjectId: ref.id });
  appendAuditEvent({ transaction, project: { ref }, now }, { type: 'project_created', actorUserId: user.id });
  return { projectId: ref.id };
});
