import { appointmentsErrors } from '../appointments/operations';
import { assistantErrors } from '../assistant/operations';
import { authErrors } from '../auth/operations';
import { channelsErrors } from '../channels/operations';
import { consentErrors } from '../consent/operations';
import { conversationsErrors } from '../conversations/operations';
import { customersErrors } from '../customers/operations';
import { knowledgeErrors } from '../knowledge/operations';
import { ordersErrors } from '../orders/operations';
import { projectsErrors } from '../projects/operations';
import { teamErrors } from '../team/operations';
import type { ErrorTable } from './definition';

export const commonErrors = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  unavailable: 'unavailable',
} satisfies ErrorTable;

export const ERROR_CODES = {
  ...commonErrors,
  ...appointmentsErrors,
  ...assistantErrors,
  ...authErrors,
  ...channelsErrors,
  ...consentErrors,
  ...conversationsErrors,
  ...customersErrors,
  ...knowledgeErrors,
  ...ordersErrors,
  ...projectsErrors,
  ...teamErrors,
};

export type ErrorReason = keyof typeof ERROR_CODES;

/** An expected refusal. The app translates `reason`; `message` is for developers. */
export class OperationError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.name = 'OperationError';
    this.reason = reason;
  }
}
