import type { Monument } from '@castles/core/models/monument';
import type { Visit } from '@castles/core/models/visit';
import { pragueClock, pragueDay } from '@castles/core/pragueTime';
import type { HeldDiary } from '@castles/core/transfer/archive/planRestore';
import { writeArchive } from '@castles/core/transfer/archive/writeArchive';
import type { Bytes, ByteSink } from '@castles/core/transfer/byteSource';
import { Cancelled, type Progress } from '@castles/core/transfer/progress';
import { writeCsv } from '@castles/core/transfer/writeCsv';
import { writeGpx } from '@castles/core/transfer/writeGpx';
import { hasHour, periodOf } from '@castles/core/visitDate';
import { t } from 'i18next';
import { useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { readWholeDiary } from '@/data/imports/wholeDiary';
import { photoFiles } from '@/data/photos/photoFiles';
import { fileNameOf } from '@/data/photos/photoStore';
import { photoBytes } from '@/data/photos/visitPhotos.service';
import { currentOwner } from '@/data/session/sessionStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { CallFailure } from '@/services/api/failure';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { askToConfirm } from '@/services/feedback/dialogs';
import type { OutgoingFile } from '@/services/files/fileKinds';
import { shareFile } from '@/services/files/shareFile';

export type ExportKind = 'zip' | 'csv' | 'gpx';

const monumentOf = ({ monumentId }: Visit): Monument | undefined =>
  useCatalogueIndex.getState().byId(monumentId);

/** A photo from another phone may be only in the backup. Once the server fails, the rest are not waited for. */
function photoReader(): (id: string) => Promise<Bytes | undefined> {
  let isServerAnswering = true;
  return async (id) => {
    try {
      return await (isServerAnswering ? photoBytes(id) : photoFiles.read(fileNameOf(id)));
    } catch (error) {
      if (!(error instanceof CallFailure)) throw error;
      logError('photo for an archive', error);
      isServerAnswering = error.kind === 'notFound';
      return undefined;
    }
  };
}

async function writeDiaryArchive(diary: HeldDiary, write: ByteSink, progress: Progress): Promise<void> {
  const visits = diary.visits.map((visit) => ({
    ...visit,
    monumentName: monumentOf(visit)?.name ?? '',
    photoIds: [...(diary.photoIdsByVisit.get(visit.id) ?? [])],
  }));
  const content = { exportedAt: trustedNow().toISOString(), visits, lists: [...diary.lists] };
  const { missingPhotos: count } = await writeArchive(content, photoReader(), write, progress);
  if (count === 0) return;
  const isWanted = await askToConfirm({
    title: t('transfer:export.missing.title', { count }),
    message: t('transfer:export.missing.message'),
    confirmLabel: t('transfer:export.missing.confirm'),
  });
  if (!isWanted) throw new Cancelled();
}

const COLUMNS = {
  name: (visit, monument) => monument?.name ?? visit.monumentId,
  type: (_, monument) => monument && t(`type.${monument.type}`),
  town: (_, monument) => monument?.municipality,
  region: (_, monument) => monument && t(`region.${monument.region}`),
  date: (visit) => periodOf(visit),
  time: (visit) => (hasHour(visit) ? pragueClock(visit.visitedAt).format('HH:mm') : ''),
  note: (visit) => visit.note,
  method: (visit) => t(`transfer:export.method.${visit.method}`),
  id: (visit) => visit.monumentId,
} satisfies Record<string, (visit: Visit, monument?: Monument) => string | null | undefined>;

function csvOf(visits: readonly Visit[]): Bytes {
  const columns = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  return writeCsv([
    columns.map((column) => t(`transfer:export.column.${column}`)),
    ...visits.map((visit) => columns.map((column) => COLUMNS[column](visit, monumentOf(visit)) ?? '')),
  ]);
}

function gpxOf(visits: readonly Visit[]): string {
  const waypoints = visits.flatMap((visit) => {
    const monument = monumentOf(visit);
    const description = [periodOf(visit), visit.note].filter(Boolean).join('\n');
    return monument ? { ...monument, description, time: hasHour(visit) ? visit.visitedAt : undefined } : [];
  });
  return writeGpx(t('transfer:export.fileName'), waypoints);
}

/** Writes the current user's diary and hands it to the share sheet. */
export async function exportDiary(kind: ExportKind, progress: Progress): Promise<void> {
  const diary = await readWholeDiary(phoneDatabase, currentOwner());
  const contents: Record<ExportKind, () => OutgoingFile['content']> = {
    zip: () => (write) => writeDiaryArchive(diary, write, progress),
    csv: () => async (write) => write(csvOf(diary.visits)),
    gpx: () => gpxOf(diary.visits),
  };
  const name = `${t('transfer:export.fileName')} ${pragueDay(trustedNow())}`;
  await shareFile({ name, kind, content: contents[kind]() });
}
