import type { Progress } from '@castles/core/transfer/progress';
import {
  readFiles,
  type ReadingContext,
  readPastedLines,
  readPhotoFacts,
} from '@castles/core/transfer/readFiles';
import { randomUUID } from 'expo-crypto';
import { useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { searchIn } from '@/data/catalogue/search.service';
import { trustedNow } from '@/data/sync/trustedTime';
import { askForPhotoPositions, scanPhotoLibrary } from '@/services/files/photoLibrary';
import { pickFiles } from '@/services/files/pickFiles';
import { goToStep } from './pendingImport';

function contextFor(progress: Progress): ReadingContext {
  const catalogue = useCatalogueIndex.getState();
  return { catalogue, search: searchIn(catalogue), now: trustedNow(), progress };
}

/** Any type may be chosen, since phones do not agree on the types of GPX and CSV. */
export async function readChosenFiles(progress: Progress, type = '*/*'): Promise<void> {
  const files = await pickFiles(type);
  if (files.length === 0) return;
  try {
    const content = await readFiles(files, contextFor(progress));
    if ('findings' in content)
      goToStep({ step: 'review', id: randomUUID(), origin: 'files', files, ...content });
    else goToStep({ step: 'restore', files, archive: content });
  } catch (error) {
    for (const file of files) file.release();
    throw error;
  }
}

/** Through the file picker, because Android's photo picker removes positions whatever the app is allowed. */
export async function readChosenPhotos(progress: Progress): Promise<void> {
  await askForPhotoPositions();
  await readChosenFiles(progress, 'image/*');
}

/** False if the user does not allow it. */
export async function readPhotoLibrary(progress: Progress): Promise<boolean> {
  const photos = await scanPhotoLibrary(progress);
  if (!photos) return false;
  goToStep({
    step: 'review',
    id: randomUUID(),
    origin: 'library',
    files: [],
    ...readPhotoFacts(photos, contextFor(progress)),
  });
  return true;
}

export async function readPasted(text: string, progress: Progress): Promise<void> {
  goToStep({
    step: 'review',
    id: randomUUID(),
    origin: 'pasted',
    files: [],
    ...(await readPastedLines(text, contextFor(progress))),
  });
}
