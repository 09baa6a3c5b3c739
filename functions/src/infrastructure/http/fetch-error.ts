type FetchFailure =
  /** Not an HTTP(S) URL, or not a public address. */
  | 'forbidden_url'
  | 'too_large'
  /** An HTTP status that a retry will not change. */
  | 'rejected'
  /** A timeout, a network error, 429 or 5xx. */
  | 'transient';

/** `message` names at most the host, because the rest of a URL can be message text or a credential. */
export class FetchError extends Error {
  readonly failure: FetchFailure;

  constructor(failure: FetchFailure, message: string) {
    super(message);
    this.name = 'FetchError';
    this.failure = failure;
  }
}
