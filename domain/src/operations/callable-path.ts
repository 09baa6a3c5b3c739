import type { OperationName } from './table';

/** Deployed as their own functions. All other operations share the `api` function and its warm instances. */
export const STANDALONE_OPERATIONS = [
  'requestCode',
  'verifyCode',
  'sendMessage',
  'assistantAsk',
  'confirmAction',
] as const satisfies OperationName[];

export function getCallablePath(name: OperationName): string {
  return (STANDALONE_OPERATIONS as readonly string[]).includes(name) ? name : `api/${name}`;
}
