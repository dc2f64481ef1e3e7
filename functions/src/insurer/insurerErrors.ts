// These errors are logged, so they take no `cause`: an HTTP error holds the request body.
// For the same reason, a message never includes the query, a URL or page text.

/** The insurer's page says that no referral matches the query. */
export class ReferralNotFoundError extends Error {
  constructor() {
    super('result page: no referral matches the query');
    this.name = 'ReferralNotFoundError';
  }
}

/** A timeout, a connection error, HTTP 429 or 5xx, or a maintenance page. A later attempt can succeed. */
export class InsurerUnavailableError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'InsurerUnavailableError';
  }
}

/** The site responded with something that the client cannot read with certainty. */
export class SourceChangedError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'SourceChangedError';
  }
}
