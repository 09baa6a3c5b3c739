export interface CheckResult {
  state: 'passed' | 'failed' | 'skipped';
  /** For `failed`, the problem and its remedy. It never holds a secret. */
  message: string;
}
