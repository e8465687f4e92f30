import { useTranslation } from 'react-i18next';
import { CallFailure, type FailureKind } from '@/services/api/failure';
import { isDiskFull } from '@/services/errors/isDiskFull';
import { useConnection } from '@/services/network/connection';

/** `offline` is the phone's lack of a network; `unreachable` is a network on which the server does not answer. */
export type FailureCause = FailureKind | 'offline' | 'diskFull' | 'unknown';

export function useFailureCause(): (error: unknown) => FailureCause {
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  return (error) => {
    if (!(error instanceof CallFailure)) return isDiskFull(error) ? 'diskFull' : 'unknown';
    return error.kind === 'unreachable' && !hasNetwork ? 'offline' : error.kind;
  };
}

/** Turns any error into a sentence that says what happened and what to do. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const causeOf = useFailureCause();
  return (error) => t(`failure.${causeOf(error)}`);
}
