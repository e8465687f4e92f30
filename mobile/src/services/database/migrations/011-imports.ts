/** `visit_ids` is a JSON array. */
export const importTables = `
  CREATE TABLE imports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    owner TEXT NOT NULL,
    source TEXT NOT NULL,
    made_at TEXT NOT NULL,
    visit_ids TEXT NOT NULL
  );
`;
