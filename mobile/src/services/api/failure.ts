import type { Capability } from '@castles/core/access';

export type FailureKind =
  | 'unreachable'
  | 'timeout'
  /** Something that is not our server answered, such as a Wi-Fi portal. */
  | 'badReply'
  | 'server'
  | 'rateLimited'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  /** Any other 4xx: `code` says why. */
  | 'refused';

interface FailureDetails {
  code?: string;
  message?: string;
  /** The access rule of the call that failed. */
  capability?: Capability;
}

const TEMPORARY: readonly FailureKind[] = ['unreachable', 'timeout', 'badReply', 'server', 'rateLimited'];

export class CallFailure extends Error {
  readonly kind: FailureKind;
  readonly code?: string;
  readonly capability?: Capability;

  constructor(kind: FailureKind, { code, message, capability }: FailureDetails = {}) {
    super(message ?? kind);
    this.kind = kind;
    this.code = code;
    this.capability = capability;
  }

  /** The same call may succeed later. */
  get isTemporary(): boolean {
    return TEMPORARY.includes(this.kind);
  }
}
