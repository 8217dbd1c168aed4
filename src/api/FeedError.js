/**
 * `kind` is network, timeout, http, malformed or tooLarge. The message names the cause for people.
 * `replied` is false when no HTTP reply arrived, which is how being offline is told from a failing provider.
 * `retryAtMs` is when a provider that is limiting requests may be asked again.
 */
export class FeedError extends Error {
  constructor(kind, message, { replied = true, status = null, retryAtMs = null } = {}) {
    super(message);
    this.name = 'FeedError';
    this.kind = kind;
    this.replied = replied;
    this.status = status;
    this.retryAtMs = retryAtMs;
  }
}

export const TIMEOUT_MS = 15000;

const HTTP_CAUSES = { 403: 'refused the request', 429: 'is limiting requests' };

export const networkError = (provider, replied = false) =>
  new FeedError('network', `The connection to ${provider} failed.`, { replied });

export const timeoutError = (provider, replied = false) =>
  new FeedError('timeout', `${provider} took more than ${TIMEOUT_MS / 1000} seconds to answer.`, { replied });

export const httpError = (provider, status, retryAtMs) =>
  new FeedError('http', `${provider} ${HTTP_CAUSES[status] ?? 'answered with an error'} (HTTP ${status}).`, {
    status,
    retryAtMs,
  });

export const malformedError = (provider, what = 'a reply in an unexpected form') =>
  new FeedError('malformed', `${provider} sent ${what}.`);
