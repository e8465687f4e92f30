export const catalogueTables = `
  CREATE TABLE monuments (id TEXT PRIMARY KEY, record TEXT NOT NULL, retired INTEGER NOT NULL);
  CREATE TABLE catalogue_version (only_row INTEGER PRIMARY KEY CHECK (only_row = 1), version TEXT NOT NULL);
`;
