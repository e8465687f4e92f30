/** `visit_ids` and `photo_ids` are JSON arrays. */
export const importTables = `
  CREATE TABLE imports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    owner TEXT NOT NULL,
    source TEXT NOT NULL,
    made_at TEXT NOT NULL,
    visit_ids TEXT NOT NULL,
    photo_ids TEXT NOT NULL
  );
`;
