import type { Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Stored } from '../firestore/read';
import type { ProjectAuthorization } from './authorize';

/** A transaction on one project, on behalf of a member or of the server itself. */
export interface ProjectTransaction {
  transaction: Transaction;
  project: Stored<Project>;
  now: Date;
}

/** A transaction that has read the caller's member document, so it cannot commit after a revocation. */
export type MemberTransaction = ProjectTransaction & ProjectAuthorization;

/** A member's read, inside or outside a transaction. */
export type MemberRead = ProjectAuthorization & { transaction?: Transaction };
