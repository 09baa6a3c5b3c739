import {
  getCallablePath,
  SECOND_MS,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@tafaddal/domain';
import { httpsCallableFromURL } from 'firebase/functions';
import type { FirebaseClient } from '../firebase/firebase-client';
import { toOperationError } from './operation-error';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

// These carry a file's content, or wait for the AI service or for Meta, whose own timeouts must expire first.
const SLOW_REQUEST_TIMEOUT_MS = 45 * SECOND_MS;
const SLOW_OPERATIONS: OperationName[] = [
  'assistantAsk',
  'commitImport',
  'completeMetaLogin',
  'confirmAction',
  'connectChannel',
  'previewAssistantReply',
  'previewImport',
  'registerChannelNumber',
  'sendMessage',
];

/** Rejects only with `OperationError`. */
export async function callOperation<Name extends OperationName>(
  { functions, functionsUrl }: Pick<FirebaseClient, 'functions' | 'functionsUrl'>,
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  const timeout = SLOW_OPERATIONS.includes(name) ? SLOW_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const url = `${functionsUrl}/${getCallablePath(name)}`;
  const callable = httpsCallableFromURL<unknown, OperationOutput<Name>>(functions, url, { timeout });
  try {
    // The callable encoder turns undefined into null, which optional fields refuse. JSON omits those fields.
    const { data } = await callable(JSON.parse(JSON.stringify(input)));
    return data;
  } catch (error) {
    throw toOperationError(error);
  }
}
