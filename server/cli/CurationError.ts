import { CodedError } from '../../src/core/CodedError';

/** Input that the curator can correct. `message` names the cause. */
export class CurationError extends CodedError<'INVALID_CURATION_INPUT'> {
  constructor(message: string, options?: ErrorOptions) {
    super('INVALID_CURATION_INPUT', message, options);
  }
}
