import { useTranslation } from 'react-i18next';
import { CallFailure } from '../services/api/failure';

/** Turns any error into a sentence that says what happened and what to do. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof CallFailure) return t(`failure.${error.kind}`);
    return t(
      /disk is full|SQLITE_FULL|ENOSPC|quota/i.test(String(error)) ? 'failure.diskFull' : 'failure.unknown',
    );
  };
}
