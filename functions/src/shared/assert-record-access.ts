import { canReadRecords, OperationError, type RecordKind, type Principal } from '@tafaddal/domain';

export function assertRecordAccess(caller: Principal, kind: RecordKind): void {
  if (!canReadRecords(caller, kind)) {
    throw new OperationError('permission_denied', `userId=${caller.userId} may not read all records of kind=${kind}`);
  }
}
