const dropPhotos = 'DELETE FROM visit_photos WHERE owner = OLD.owner AND visit_id = OLD.id;';

/** However a visit goes, its photos go in the same transaction, and their files are queued for removal. */
export const visitPhotoTables = `
  CREATE TABLE visit_photos (
    owner TEXT NOT NULL,
    id TEXT NOT NULL,
    visit_id TEXT NOT NULL,
    added_at TEXT NOT NULL,
    -- Relative to the photo folder. Null until a photo from another phone has been fetched.
    file_name TEXT,
    remote_key TEXT,
    upload_state TEXT NOT NULL,
    upload_error TEXT,
    -- Set only until the server has been told.
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (owner, id)
  );
  CREATE INDEX photos_by_visit ON visit_photos (owner, visit_id);

  CREATE TABLE album_revisions (owner TEXT PRIMARY KEY, revision TEXT NOT NULL);
  CREATE TABLE unwanted_files (name TEXT NOT NULL);

  CREATE TRIGGER photos_of_deleted_visit AFTER UPDATE OF deleted ON visits WHEN NEW.deleted = 1
  BEGIN ${dropPhotos} END;
  CREATE TRIGGER photos_of_removed_visit AFTER DELETE ON visits
  BEGIN ${dropPhotos} END;

  CREATE TRIGGER file_of_removed_photo AFTER DELETE ON visit_photos BEGIN
    INSERT INTO unwanted_files SELECT OLD.file_name WHERE OLD.file_name IS NOT NULL;
    DELETE FROM album_revisions WHERE owner = OLD.owner;
  END;
  CREATE TRIGGER replaced_file AFTER UPDATE OF file_name ON visit_photos WHEN OLD.file_name IS NOT NULL
  BEGIN INSERT INTO unwanted_files VALUES (OLD.file_name); END;
`;
