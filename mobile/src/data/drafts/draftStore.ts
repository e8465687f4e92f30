import type { Owner } from '@/data/session/owner';
import { survivingVisitId } from '@/data/visits/visitStore';
import type { Sql } from '@/services/database/sqlDatabase';

export type DraftKind = 'note' | 'manualVisit' | 'bookEntry';

export interface DraftKey {
  kind: DraftKind;
  /** Empty for a draft that belongs to no saved visit. */
  visitId: string;
}

/** What a user has typed into a form and not saved yet. It never leaves the phone. */
export interface StoredDraft extends DraftKey {
  value: unknown;
  /** Differs from `visitId` once that visit has been merged into another. */
  survivorId: string;
}

export async function readDrafts(db: Sql, owner: Owner): Promise<StoredDraft[]> {
  const rows = await db.all<DraftKey & { content: string }>(
    'SELECT kind, visit_id AS visitId, content FROM drafts WHERE owner = ? ORDER BY rowid',
    owner,
  );
  return Promise.all(
    rows.map(async ({ content, ...key }) => ({
      ...key,
      value: JSON.parse(content) as unknown,
      survivorId: await survivingVisitId(db, owner, key.visitId),
    })),
  );
}

export async function putDraft(db: Sql, owner: Owner, draft: StoredDraft, files: string[]): Promise<void> {
  await db.run(
    `INSERT INTO drafts (owner, kind, visit_id, content, files) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET content = excluded.content, files = excluded.files`,
    ...[owner, draft.kind, draft.visitId, JSON.stringify(draft.value), JSON.stringify(files)],
  );
}

export async function deleteDraft(db: Sql, owner: Owner, { kind, visitId }: DraftKey): Promise<void> {
  await db.run('DELETE FROM drafts WHERE owner = ? AND kind = ? AND visit_id = ?', owner, kind, visitId);
}
