import { CodedError } from '../CodedError';

export class InvalidZipError extends CodedError<'INVALID_ZIP'> {
  constructor(message: string, options?: ErrorOptions) {
    super('INVALID_ZIP', message, options);
  }
}
