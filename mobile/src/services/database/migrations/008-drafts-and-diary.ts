const releaseFiles = 'INSERT INTO unwanted_files SELECT value FROM json_each(OLD.files);';

/** A draft's photo files are queued for removal whenever it changes them; the sweep spares those still named. */
export const draftAndDiaryTables = `
  CREATE TABLE drafts (
    owner TEXT NOT NULL,
    kind TEXT NOT NULL,
    -- Empty for a draft that belongs to no saved visit.
    visit_id TEXT NOT NULL,
    content TEXT NOT NULL,
    files TEXT NOT NULL,
    PRIMARY KEY (owner, kind, visit_id)
  );
  CREATE VIEW draft_files AS SELECT value AS file_name FROM drafts, json_each(drafts.files);

  CREATE TRIGGER files_of_removed_draft AFTER DELETE ON drafts BEGIN ${releaseFiles} END;
  CREATE TRIGGER files_of_changed_draft AFTER UPDATE OF files ON drafts WHEN OLD.files <> NEW.files
  BEGIN ${releaseFiles} END;
`;
