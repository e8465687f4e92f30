/** Times are UTC in the form of `toISOString`, so that their text order is their order in time. */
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
  CREATE INDEX visits_by_time ON visits (owner, visited_at, id) WHERE deleted = 0;
  CREATE INDEX visits_by_monument ON visits (owner, monument_id, visited_at) WHERE deleted = 0;
  CREATE INDEX visits_unsent ON visits (owner, sync_state, deleted DESC) WHERE sync_state <> 'synced';
  CREATE TABLE visit_cursors (owner TEXT PRIMARY KEY, cursor TEXT, synced_at TEXT);
`;
