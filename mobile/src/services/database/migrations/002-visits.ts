export const visitTables = `
  CREATE TABLE visits (
    owner TEXT NOT NULL,
    id TEXT NOT NULL,
    monument_id TEXT NOT NULL,
    visited_at TEXT NOT NULL,
    method TEXT NOT NULL,
    lat REAL,
    lon REAL,
    accuracy_m REAL,
    note TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    sync_error TEXT,
    PRIMARY KEY (owner, id)
  );
`;
