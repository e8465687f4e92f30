import { useTranslation } from 'react-i18next';
import { CallFailure } from '@/services/api/failure';

export const isDiskFull = (error: unknown): boolean =>
  /disk is full|SQLITE_FULL|ENOSPC|quota/i.test(String(error));

/** Turns any error into a sentence that says what happened and what to do. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof CallFailure) return t(`failure.${error.kind}`);
    return t(isDiskFull(error) ? 'failure.diskFull' : 'failure.unknown');
  };
}
