import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/server both lie two folders below the package's root.
const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('server/migrations');
export const PREVIEW_DIR = fromRoot('dist/preview');
export const STARTER_CATALOGUE_FILE = fromRoot('core/data/starter-catalogue.json');
export const SERVER_DATA_DIR = fromRoot('server/data');
