export const mistakeTables = `
  CREATE TABLE mistakes (
    id TEXT PRIMARY KEY,
    owner TEXT NOT NULL,
    report TEXT NOT NULL
  );
`;
