import { REJECTION_CODES } from '@castles/core/api/sync';
import { useTranslation } from 'react-i18next';

/** Turns a failed visit's `syncError` into a sentence. */
export function useRejectionReason(): (code: string | null) => string {
  const { t } = useTranslation('sync');
  return (code) => t(`rejection.${REJECTION_CODES.find((known) => known === code) ?? 'other'}`);
}
