export type ServiceFailure =
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  | { kind: 'invalid-response' }
  /** `code` is the backend's error code, or null when the body has none, as from a proxy. */
  | { kind: 'http'; status: number; code: string | null };

export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly failure: ServiceFailure;

  constructor(path: string, failure: ServiceFailure, options?: ErrorOptions) {
    super(`GET ${path} failed: ${JSON.stringify(failure)}`, options);
    this.failure = failure;
  }
}

export function getServiceFailure(error: unknown): ServiceFailure | null {
  return error instanceof ServiceError ? error.failure : null;
}
