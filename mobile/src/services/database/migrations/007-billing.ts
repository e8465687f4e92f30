export const billingTables = `
  CREATE TABLE unsent_receipts (
    owner TEXT NOT NULL,
    store TEXT NOT NULL,
    proof TEXT NOT NULL,
    PRIMARY KEY (owner, store, proof)
  );
  CREATE TABLE seen_plan_notices (
    owner TEXT NOT NULL,
    notice TEXT NOT NULL,
    PRIMARY KEY (owner, notice)
  );
`;
