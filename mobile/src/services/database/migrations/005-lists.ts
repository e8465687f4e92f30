export const listTables = `
  CREATE TABLE lists (
    owner TEXT NOT NULL,
    id TEXT NOT NULL,
    -- The server's version of exactly this content; null while a change waits to be sent.
    version TEXT,
    deleted INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner, id)
  );
`;
