import { CodedError } from '../../src/core/CodedError';

/** Upstream gave no usable answer. `message` is logged, so it never identifies a player. */
export class UpstreamError extends CodedError<'UPSTREAM_FAILED'> {
  /** The delay that upstream asked for in its Retry-After header, or 0. */
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterSeconds = 0) {
    super('UPSTREAM_FAILED', message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
