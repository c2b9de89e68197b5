import { CodedError } from '../CodedError';

/** An HTTP body that does not have the shape of its contract. */
export class MalformedReplyError extends CodedError<'MALFORMED_REPLY'> {
  constructor(message: string, options?: ErrorOptions) {
    super('MALFORMED_REPLY', message, options);
  }
}
