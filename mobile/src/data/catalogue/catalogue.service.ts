import { type CatalogueChanges, getCatalogueChanges } from '@castles/core/api/catalogue';
import { type Catalogue, indexCatalogue } from '@castles/core/catalogue';
import { create } from 'zustand';
import { callServer } from '@/data/session/callServer';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { onForeground } from '@/services/lifecycle/foreground';
import { onReconnect } from '@/services/network/connection';
import { readCatalogue, readCatalogueVersion, storeCatalogueChanges } from './catalogueStore';
import { starterCatalogue } from './starterCatalogue';

/** SQLite's catalogue, held in memory so that map, list and search never wait. */
export const useCatalogueIndex = create<Catalogue>(() => indexCatalogue([], []));

function publish({ monuments, retired }: Omit<CatalogueChanges, 'version'>): void {
  useCatalogueIndex.setState(indexCatalogue(monuments, retired), true);
}

/** On first launch the catalogue comes from the app itself, so that it works without signal. */
export async function openCatalogue(): Promise<void> {
  const [version, stored] = await Promise.all([
    readCatalogueVersion(phoneDatabase),
    readCatalogue(phoneDatabase),
  ]);
  if (version) return publish(stored);
  const starter = starterCatalogue();
  await storeCatalogueChanges(phoneDatabase, starter);
  publish(starter);
}

async function fetchChanges(): Promise<void> {
  const since = await readCatalogueVersion(phoneDatabase);
  const changes = await callServer(getCatalogueChanges, { query: { since }, token: null });
  if (changes.version === since) return;
  await storeCatalogueChanges(phoneDatabase, changes);
  publish(await readCatalogue(phoneDatabase));
}

let refreshing: Promise<void> | undefined;

/** A failure is no news to the user: the stored catalogue serves until the next try. */
export function refreshCatalogue(): Promise<void> {
  return (refreshing ??= fetchChanges()
    .catch((error: unknown) => logError('catalogue refresh', error))
    .finally(() => (refreshing = undefined)));
}

export function keepCatalogueFresh(): void {
  const refresh = (): void => void refreshCatalogue();
  refresh();
  onReconnect(refresh);
  onForeground(refresh);
}
