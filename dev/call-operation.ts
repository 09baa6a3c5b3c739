import type { OperationInput, OperationName, OperationOutput } from '@tafaddal/domain';
import { HANDLERS } from '@tafaddal/functions/src/handlers';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import { runOperation } from '@tafaddal/functions/src/infrastructure/operations/run-operation';

/** Runs an operation's handler in this process, as `userId`. */
export function callOperation<Name extends OperationName>(
  dependencies: Dependencies,
  userId: string,
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  const request = { name, data: input, userId, clientIp: 'unknown' };
  return runOperation(dependencies, HANDLERS.operations, request) as Promise<OperationOutput<Name>>;
}
