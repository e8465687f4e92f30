/** Receipts that the server has given no verdict on yet. */
import type { Receipt } from '@castles/core/models/plan';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';

export function readUnsentReceipts(db: Sql, owner: Owner): Promise<Receipt[]> {
  return db.all('SELECT store, proof FROM unsent_receipts WHERE owner = ?', owner);
}

export async function keepReceipt(db: Sql, owner: Owner, { store, proof }: Receipt): Promise<void> {
  await db.run(
    'INSERT OR IGNORE INTO unsent_receipts (owner, store, proof) VALUES (?, ?, ?)',
    owner,
    store,
    proof,
  );
}

export async function forgetReceipt(db: Sql, owner: Owner, { store, proof }: Receipt): Promise<void> {
  await db.run(
    'DELETE FROM unsent_receipts WHERE owner = ? AND store = ? AND proof = ?',
    owner,
    store,
    proof,
  );
}
