// Earlier versions dropped aliases and fame from what they stored. So the first starter gives way to the bundled one,
// and any later catalogue gets a version that no server knows, which brings all of it again.
export const catalogueNames = `
  UPDATE monuments SET record = json_insert(record, '$.aliases', json('[]'), '$.fame', 0);
  UPDATE catalogue_version SET version = iif(version = 'b1151aff876f09ea', '', 'without-aliases');
  CREATE TABLE recent_places (owner TEXT NOT NULL, monument_id TEXT NOT NULL, UNIQUE (owner, monument_id));
`;
