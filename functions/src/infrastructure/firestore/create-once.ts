import { GrpcStatus, type DocumentData } from 'firebase-admin/firestore';
import { hasGrpcStatus } from './grpc-status';
import type { DocumentRef } from './references';

/** Returns false, and writes nothing, if the document exists. Of concurrent calls, exactly one returns true. */
export async function createDocumentOnce<Data extends DocumentData>(
  ref: DocumentRef<Data>,
  data: Data,
): Promise<boolean> {
  try {
    await ref.create(data);
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}
