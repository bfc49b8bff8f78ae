import type { ValidationIssue } from '../../domain/validation';

export type BackupProblemCode =
  | 'empty'
  | 'notUtf8'
  | 'notJsonObject'
  | 'invalidJson'
  | 'truncated'
  | 'trailingText'
  | 'missingKey'
  | 'duplicateKey'
  | 'notList'
  | 'invalidValue'
  | 'duplicateId'
  | 'duplicateRecord'
  | 'missingReference'
  | 'wrongChecksum'
  | 'duplicatePhoto'
  | 'photoNameConflict'
  | 'newerVersion'
  | 'elementTooLarge'
  | 'nestingTooDeep'
  | 'tooManyRecords';

export interface BackupLocation {
  /** A key of the root object. */
  key: string;
  /** Zero-based index in the key's list. Absent when the value is not a list. */
  index?: number;
  /** The record's id or the photo's URI. */
  id?: string;
}

/** Why a file is refused. The `backup` catalog translates it. */
export interface BackupProblem {
  code: BackupProblemCode;
  location?: BackupLocation;
  field?: string;
  /** The offending value as JSON text. */
  value?: string;
  issue?: ValidationIssue;
  limit?: number;
}

export class InvalidBackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Invalid backup: ${JSON.stringify(problem)}`);
    this.name = 'InvalidBackupError';
  }
}

export class BackupCancelledError extends Error {
  constructor() {
    super('The backup operation was cancelled through its abort signal.');
    this.name = 'BackupCancelledError';
  }
}
