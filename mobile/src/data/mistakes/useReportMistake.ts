import type { Mistake } from '@castles/core/models/mistake';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { currentOwner } from '@/data/session/sessionStore';
import { emitAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { addMistake } from './mistakeStore';

/** Succeeds once the report is on the phone; sync sends it when there is a connection. */
export function useReportMistake(): UseMutationResult<void, Error, Omit<Mistake, 'id'>> {
  return useMutation({
    networkMode: 'always',
    async mutationFn(mistake) {
      await addMistake(phoneDatabase, currentOwner(), { ...mistake, id: randomUUID() });
      emitAppEvent('syncWanted', undefined);
    },
  });
}
