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
import {
  collection,
  doc,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
} from 'firebase/firestore';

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
  firestore: Firestore;
  projectId: string;
}

/** Adds the document id and converts `Timestamp` fields to `Date`. No readable document nests a timestamp. */
export function createConverter<Data>(): FirestoreDataConverter<WithId<Data>> {
  return {
    toFirestore: (data) => data as DocumentData,
    fromFirestore(snapshot) {
      const data: DocumentData = { ...snapshot.data(), id: snapshot.id };
      for (const [field, value] of Object.entries(data)) {
        if (value instanceof Timestamp) data[field] = value.toDate();
      }
      return data as WithId<Data>;
    },
  };
}

export function getProjectCollection<Name extends keyof ProjectCollections>(
  { firestore, projectId }: ProjectScope,
  name: Name,
): CollectionReference<WithId<ProjectCollections[Name]>> {
  return collection(firestore, 'projects', projectId, name).withConverter(createConverter<ProjectCollections[Name]>());
}

export function getProjectDocument<Name extends keyof ProjectCollections>(
  scope: ProjectScope,
  name: Name,
  id: string,
): DocumentReference<WithId<ProjectCollections[Name]>> {
  // An id can come from a URL. One with `/` would address another path, and Firestore rejects a reserved one.
  return doc(getProjectCollection(scope, name), ID_PATTERN.test(id) ? id : NONEXISTENT_ID);
}
