/* eslint-disable @typescript-eslint/no-require-imports */

// The parsers are large, so they are run on first use. `import()` would need a connection in the browser.

export const importReading = (): typeof import('./readImport.service') => require('./readImport.service');

export const importSaving = (): typeof import('./saveImport.service') => require('./saveImport.service');

export const exporting = (): typeof import('./exportDiary.service') => require('./exportDiary.service');
