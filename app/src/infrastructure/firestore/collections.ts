import {
  ID_PATTERN,
  type AiRequest,
  type Alert,
  type Appointment,
  type AssistantAction,
  type AuditEvent,
  type CatalogItem,
  type Channel,
  type Conversation,
  type Customer,
  type FaqEntry,
  type Member,
  type Order,
  type SavedReply,
  type Staff,
  type WithId,
} from '@tafaddal/domain';
import type { LazyFirestore } from '../firebase/firebase-client';
import { collection, doc, type DocumentReference, type Query } from './query-builder';

const NONEXISTENT_ID = '~';

interface ProjectCollections {
  aiRequests: AiRequest;
  alerts: Alert;
  appointments: Appointment;
  assistantActions: AssistantAction;
  auditEvents: AuditEvent;
  catalogItems: CatalogItem;
  channels: Channel;
  conversations: Conversation;
  customers: Customer;
  faqEntries: FaqEntry;
  members: Member;
  orders: Order;
  savedReplies: SavedReply;
  staff: Staff;
}

export interface ProjectScope {
  firestore: LazyFirestore;
  projectId: string;
}

export function getProjectCollection<Name extends keyof ProjectCollections>(
  { firestore, projectId }: ProjectScope,
  name: Name,
): Query<WithId<ProjectCollections[Name]>> {
  return collection(firestore, 'projects', projectId, name);
}

export function getProjectDocument<Name extends keyof ProjectCollections>(
  scope: ProjectScope,
  name: Name,
  id: string,
): DocumentReference<WithId<ProjectCollections[Name]>> {
  // An id can come from a URL. One with `/` would address another path, and Firestore rejects a reserved one.
  return doc(getProjectCollection(scope, name), ID_PATTERN.test(id) ? id : NONEXISTENT_ID);
}
