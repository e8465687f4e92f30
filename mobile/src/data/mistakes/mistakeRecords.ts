import { reportMistake } from '@castles/core/api/mistakes';
import { GUEST } from '@/data/session/owner';
import { countRows, type RecordKind } from '@/data/sync/recordKind';
import { CallFailure } from '@/services/api/failure';
import { logError } from '@/services/errors/logError';
import { readMistakes, removeMistake } from './mistakeStore';

/** The server knows no such monument, or has heard enough about it: sending the report again cannot help. */
const isFinal = (error: unknown): boolean =>
  error instanceof CallFailure && (error.kind === 'refused' || error.kind === 'notFound');

export const mistakeRecords: RecordKind = {
  exchangesForGuest: true,

  async exchange({ db, owner, call }) {
    for (const mistake of await readMistakes(db, owner)) {
      try {
        await call(reportMistake, { body: mistake });
      } catch (error) {
        if (!isFinal(error)) throw error;
        logError('reporting a mistake', error);
      }
      await removeMistake(db, mistake.id);
    }
  },

  async adoptGuest(tx, owner) {
    await tx.run('UPDATE mistakes SET owner = ? WHERE owner = ?', owner, GUEST);
  },

  countUnsent: (db, owner) => countRows(db, 'mistakes', owner),

  async wipe(tx, owner) {
    await tx.run('DELETE FROM mistakes WHERE owner = ?', owner);
  },
};
