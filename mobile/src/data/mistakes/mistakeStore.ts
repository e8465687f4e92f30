import type { Mistake } from '@castles/core/models/mistake';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';

// A report stays on the phone only until the server has it.

export async function addMistake(db: Sql, owner: Owner, mistake: Mistake): Promise<void> {
  await db.run(
    'INSERT INTO mistakes (id, owner, report) VALUES (?, ?, ?)',
    mistake.id,
    owner,
    JSON.stringify(mistake),
  );
}

export async function readMistakes(db: Sql, owner: Owner): Promise<Mistake[]> {
  const rows = await db.all<{ report: string }>(
    'SELECT report FROM mistakes WHERE owner = ? ORDER BY rowid',
    owner,
  );
  return rows.map(({ report }) => JSON.parse(report) as Mistake);
}

export async function removeMistake(db: Sql, id: string): Promise<void> {
  await db.run('DELETE FROM mistakes WHERE id = ?', id);
}
