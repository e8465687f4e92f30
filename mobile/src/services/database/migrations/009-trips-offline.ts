export const tripTables = `
  -- Whether the server last said that others can see the list.
  ALTER TABLE lists ADD COLUMN public_on_server INTEGER NOT NULL DEFAULT 0;
  -- Why the server did not take the waiting change.
  ALTER TABLE lists ADD COLUMN refusal TEXT;
  -- Of an unsent list that was ever public, only the next sync can tell.
  UPDATE lists SET public_on_server = json_extract(content, '$.isPublic.value')
    OR (version IS NULL AND json_extract(content, '$.isPublic.revision') > 0);

  -- The language that the copy was asked for in; null where that was not noted.
  ALTER TABLE saved_details ADD COLUMN language TEXT;

  CREATE TABLE offline_lists (
    owner TEXT NOT NULL,
    list_id TEXT NOT NULL,
    PRIMARY KEY (owner, list_id)
  );

  -- A row is written before its file and has no size until the file is whole, so that no file is ever unlisted.
  CREATE TABLE offline_photos (
    photo_id TEXT PRIMARY KEY,
    bytes INTEGER
  );

  CREATE TABLE trip_facts (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    facts TEXT NOT NULL,
    saved_at TEXT NOT NULL
  );
`;
