import { phoneDatabase } from '@/services/database/phoneDatabase';
import { currentOwner } from '@/data/session/sessionStore';

export async function hasSeenNotice(notice: string): Promise<boolean> {
  const query = 'SELECT 1 FROM seen_plan_notices WHERE owner = ? AND notice = ?';
  return (await phoneDatabase.first(query, currentOwner(), notice)) !== undefined;
}

export async function markNoticeSeen(notice: string): Promise<void> {
  await phoneDatabase.run(
    'INSERT OR IGNORE INTO seen_plan_notices (owner, notice) VALUES (?, ?)',
    currentOwner(),
    notice,
  );
}
