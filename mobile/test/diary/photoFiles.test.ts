import { putDraft } from '@/data/drafts/draftStore';
import { holdFile, releaseFiles, sweepFiles } from '@/data/photos/fileKeeping';
import { fileNameOf } from '@/data/photos/photoStore';
import { migrateDatabase } from '@/services/database/migrate';
import { phoneDatabase } from '@/services/database/phoneDatabase';

const mockFiles = new Set();
jest.mock('@/data/photos/photoFiles', () => ({
  photoFiles: { write: async (name) => mockFiles.add(name), remove: async (name) => mockFiles.delete(name) },
}));

it('keeps a photo that gets its row while a sweep is reading, and removes one that gets none', async () => {
  await migrateDatabase(phoneDatabase);
  for (const id of ['kept', 'discarded']) await holdFile(id, new Uint8Array(1));

  const earlierSweep = sweepFiles();
  await Promise.resolve();
  await Promise.all([
    putDraft(phoneDatabase, 'eva', { kind: 'manualVisit', visitId: '', value: {} }, [fileNameOf('kept')]),
    releaseFiles(['kept', 'discarded']),
    earlierSweep,
  ]);
  expect([...mockFiles]).toEqual([fileNameOf('kept')]);
});
