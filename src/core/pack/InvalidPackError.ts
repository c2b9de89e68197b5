import { CodedError } from '../CodedError';

export type InvalidPackReason =
  | { kind: 'invalidArchive' | 'notSkinPack' | 'backup' | 'nestedArchive' | 'missingSkinList' }
  | { kind: 'invalidEncoding'; fileName: string }
  | { kind: 'invalidJson'; fileName: string; lineNumber: number };

export class InvalidPackError extends CodedError<'INVALID_PACK'> {
  readonly reason: InvalidPackReason;

  constructor(reason: InvalidPackReason, options?: ErrorOptions) {
    super('INVALID_PACK', `invalid pack: ${JSON.stringify(reason)}`, options);
    this.reason = reason;
  }
}
