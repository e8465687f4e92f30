import { distanceM } from '@castles/core/geo';
import type { MistakeKind } from '@castles/core/models/mistake';
import { pragueClock } from '@castles/core/pragueTime';
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { mistakes } from '../../db/schema/mistakes';
import type { MailCurator } from '../../mail';
import { quoted } from '../moderation/openReports';

const MISTAKES_A_MAIL = 200;

const KIND_WORDS: Record<MistakeKind, string> = {
  position: 'wrong position',
  closed: 'closed',
  gone: 'no longer stands',
  other: 'something else',
};

export const HOW_TO_CLOSE = 'Mend what is wrong, then answer each mistake with "moderation close ID".';

/** A few lines for each reported mistake that the curator has not closed, oldest first. */
export async function describeOpenMistakes(db: Database, only?: SQL): Promise<string[]> {
  const rows = await db
    .select({ mistake: mistakes, monument: { name: monuments.name, lat: monuments.lat, lon: monuments.lon } })
    .from(mistakes)
    .innerJoin(monuments, eq(monuments.id, mistakes.monumentId))
    .where(and(not(mistakes.handled), only))
    .orderBy(mistakes.createdAt);
  return rows.flatMap(({ mistake, monument }) => {
    const { id, monumentId, kind, place, note, lat, lon, accuracyM } = mistake;
    const time = pragueClock(mistake.createdAt).format('YYYY-MM-DD HH:mm');
    const lines = [`${id}  mistake at ${monumentId} ${monument.name}: ${KIND_WORDS[kind]}, reported ${time}`];
    if (place) lines.push(`  about ${place}`);
    if (lat !== null && lon !== null) {
      const accuracy = accuracyM === null ? '' : ` ±${Math.round(accuracyM)} m`;
      const metres = Math.round(distanceM(monument, { lat, lon }));
      lines.push(
        `  said to be at ${lat.toFixed(5)}, ${lon.toFixed(5)}${accuracy}, ${metres} m from the marker`,
      );
    }
    if (note) lines.push(`  ${quoted(note)}`);
    return lines;
  });
}

/** Tells whether there was such a report. Its note and position have served, and are erased. */
export async function closeMistake(tx: Database, id: string): Promise<boolean> {
  const closed = { handled: true, note: '', lat: null, lon: null, accuracyM: null };
  return (await tx.update(mistakes).set(closed).where(eq(mistakes.id, id)).returning()).length > 0;
}

/** Mails the reports that the curator has not been told of, and tells whether there were any. */
export function mailNewMistakes(db: Database, mailCurator: MailCurator): Promise<boolean> {
  // If the relay fails, the transaction undoes the mark.
  return db.transaction(async (tx) => {
    const isNew = and(not(mistakes.mailed), not(mistakes.handled));
    const news = await tx.update(mistakes).set({ mailed: true }).where(isNew).returning({ id: mistakes.id });
    if (news.length === 0) return false;
    const shown = inArray(
      mistakes.id,
      news.slice(0, MISTAKES_A_MAIL).map(({ id }) => id),
    );
    await mailCurator({
      subject: `Mistakes reported by visitors: ${news.length}`,
      text: [...(await describeOpenMistakes(tx, shown)), '', HOW_TO_CLOSE].join('\n'),
    });
    return true;
  });
}
