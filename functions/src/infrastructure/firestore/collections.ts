import type {
  Activity,
  AiRequest,
  Alert,
  AnalyticsEvent,
  Appointment,
  AssistantAction,
  AuditEvent,
  CatalogItem,
  Channel,
  Conversation,
  Customer,
  DailyStats,
  FaqEntry,
  Member,
  Message,
  Order,
  Project,
  Staff,
  User,
} from '@tafaddal/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { defineCollection, getDocumentRef, type DocumentRef } from './references';

// A collection that only one feature uses is defined in that feature.
export const USERS = defineCollection<User>('users');
export const PROJECTS = defineCollection<Project>('projects');

// Subcollections of a project.
export const AI_REQUESTS = defineCollection<AiRequest>('aiRequests');
export const ALERTS = defineCollection<Alert>('alerts');
export const ANALYTICS_EVENTS = defineCollection<AnalyticsEvent>('analyticsEvents');
export const APPOINTMENTS = defineCollection<Appointment>('appointments');
export const ASSISTANT_ACTIONS = defineCollection<AssistantAction>('assistantActions');
export const AUDIT_EVENTS = defineCollection<AuditEvent>('auditEvents');
export const CATALOG_ITEMS = defineCollection<CatalogItem>('catalogItems');
export const CHANNELS = defineCollection<Channel>('channels');
export const CONVERSATIONS = defineCollection<Conversation>('conversations');
export const CUSTOMERS = defineCollection<Customer>('customers');
export const DAILY_STATS = defineCollection<DailyStats>('dailyStats');
export const FAQ_ENTRIES = defineCollection<FaqEntry>('faqEntries');
export const MEMBERS = defineCollection<Member>('members');
export const ORDERS = defineCollection<Order>('orders');
export const STAFF = defineCollection<Staff>('staff');

// Subcollections of a conversation.
export const ACTIVITIES = defineCollection<Activity>('activities');
export const MESSAGES = defineCollection<Message>('messages');

/** The project that contains `ref`, for documents found by a collection-group query. */
export function getParentProjectRef(ref: Pick<DocumentReference, 'firestore' | 'path'>): DocumentRef<Project> {
  return getDocumentRef(ref.firestore, PROJECTS, ref.path.split('/')[1]);
}
