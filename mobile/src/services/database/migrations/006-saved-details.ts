export const savedDetailTables = `
  CREATE TABLE saved_details (
    owner TEXT NOT NULL,
    monument_id TEXT NOT NULL,
    detail TEXT NOT NULL,
    saved_at TEXT NOT NULL,
    PRIMARY KEY (owner, monument_id)
  );
`;
