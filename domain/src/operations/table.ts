import type * as z from 'zod';
import { alertsOperations } from '../alerts/operations';
import { analyticsOperations } from '../analytics/operations';
import { appointmentsOperations } from '../appointments/operations';
import { assistantOperations } from '../assistant/operations';
import { attachmentsOperations } from '../attachments/operations';
import { authOperations } from '../auth/operations';
import { autoReplyOperations } from '../auto-reply/operations';
import { catalogOperations } from '../catalog/operations';
import { channelsOperations } from '../channels/operations';
import { consentOperations } from '../consent/operations';
import { conversationsOperations } from '../conversations/operations';
import { customersOperations } from '../customers/operations';
import { importsOperations } from '../imports/operations';
import { knowledgeOperations } from '../knowledge/operations';
import { noticesOperations } from '../notices/operations';
import { ordersOperations } from '../orders/operations';
import { projectsOperations } from '../projects/operations';
import { savedRepliesOperations } from '../saved-replies/operations';
import { teamOperations } from '../team/operations';
import type { Access, OperationDefinition } from './definition';

/** Who may call what, with which input. The server's wrapper and the app's client both derive from it. */
export const OPERATIONS = {
  ...alertsOperations,
  ...analyticsOperations,
  ...appointmentsOperations,
  ...assistantOperations,
  ...attachmentsOperations,
  ...authOperations,
  ...autoReplyOperations,
  ...catalogOperations,
  ...channelsOperations,
  ...consentOperations,
  ...conversationsOperations,
  ...customersOperations,
  ...importsOperations,
  ...knowledgeOperations,
  ...noticesOperations,
  ...ordersOperations,
  ...projectsOperations,
  ...savedRepliesOperations,
  ...teamOperations,
};

type Operations = typeof OPERATIONS;
export type OperationName = keyof Operations;
export type OperationAccess<Name extends OperationName> = Operations[Name]['access'];
export type OperationInput<Name extends OperationName> = z.input<Operations[Name]['input']>;
export type ParsedOperationInput<Name extends OperationName> = z.output<Operations[Name]['input']>;
export type OperationOutput<Name extends OperationName> =
  Operations[Name] extends OperationDefinition<Access, z.ZodType, infer Output> ? Output : never;
export type ProjectOperationName = {
  [Name in OperationName]: OperationAccess<Name> extends 'public' | 'user' ? never : Name;
}[OperationName];
