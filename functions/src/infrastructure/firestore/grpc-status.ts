import type { GrpcStatus } from 'firebase-admin/firestore';

export function hasGrpcStatus(error: unknown, ...statuses: GrpcStatus[]): error is Error & { code: GrpcStatus } {
  return error instanceof Error && 'code' in error && statuses.some((status) => status === error.code);
}
