const seenPhotos = `owner = NEW.owner AND id IN (SELECT value FROM json_each(NEW.history, '$.deletedPhotos'))`;

// One that was moved to another visit meanwhile is deleted like a single photo.
const dropSeenPhotos = `WHEN NEW.deleted = 1 BEGIN
  DELETE FROM visit_photos WHERE ${seenPhotos} AND visit_id = NEW.id AND deleted = 0;
  UPDATE visit_photos SET deleted = 1, file_name = NULL WHERE ${seenPhotos};
END`;

/** From here on a deleted visit takes with it only the photos that its deleter saw. */
export const visitHistoryTables = `
  ALTER TABLE visits ADD COLUMN date_precision TEXT;
  ALTER TABLE visits ADD COLUMN history TEXT;
  ALTER TABLE visits ADD COLUMN merged_into TEXT;
  -- Of an unsent visit: the server has had an earlier version of it.
  ALTER TABLE visits ADD COLUMN was_synced INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX visits_merged ON visits (owner, id, merged_into) WHERE merged_into IS NOT NULL;
  CREATE INDEX visits_displaced ON visits (owner) WHERE history ->> '$.displacedNotes[0]' IS NOT NULL;
  CREATE VIEW merged_visits AS
    SELECT owner, id, merged_into AS kept_id FROM visits INDEXED BY visits_merged WHERE merged_into IS NOT NULL;

  DROP TRIGGER photos_of_deleted_visit;
  DROP TRIGGER photos_of_removed_visit;
  CREATE TRIGGER photos_of_deleted_visit AFTER UPDATE OF deleted ON visits ${dropSeenPhotos};
  CREATE TRIGGER photos_of_pulled_tombstone AFTER INSERT ON visits ${dropSeenPhotos};

  -- Kept for good, so that a photo which a restored backup brings back is deleted again.
  CREATE TABLE deleted_photos (owner TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (owner, id)) WITHOUT ROWID;

  CREATE TABLE server_clock (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    offset_ms INTEGER NOT NULL,
    checked_at TEXT NOT NULL
  );
  -- Check-ins since the phone's clock was last compared with the server's.
  CREATE TABLE unchecked_times (visit_id TEXT PRIMARY KEY) WITHOUT ROWID;
`;
