import type { ImportRowErrorReason } from '@tafaddal/domain';

/** Excludes one row from an import. */
export class RowError extends Error {
  readonly reason: ImportRowErrorReason;

  constructor(reason: ImportRowErrorReason) {
    super(`the row is invalid: reason=${reason}`);
    this.name = 'RowError';
    this.reason = reason;
  }
}
