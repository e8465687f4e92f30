const countIn = `
  INSERT INTO visited_places SELECT NEW.owner, NEW.monument_id, 1, NEW.visited_at WHERE NEW.deleted = 0
  ON CONFLICT (owner, monument_id) DO UPDATE
    SET visits = visits + 1, last_visited_at = max(last_visited_at, excluded.last_visited_at);`;

const oldPlace = 'owner = OLD.owner AND monument_id = OLD.monument_id';

const countOut = `
  DELETE FROM visited_places WHERE OLD.deleted = 0 AND ${oldPlace} AND visits = 1;
  UPDATE visited_places
    SET visits = visits - 1,
      last_visited_at = (SELECT max(visited_at) FROM visits WHERE ${oldPlace} AND deleted = 0)
    WHERE OLD.deleted = 0 AND ${oldPlace};`;

/**
 * Triggers keep a tally for each monument, so that counting never reads the visits.
 * REPLACE skips delete triggers: write visits with UPDATE or an upsert.
 */
export const diaryTables = `
  CREATE TABLE visited_places (
    owner TEXT NOT NULL,
    monument_id TEXT NOT NULL,
    visits INTEGER NOT NULL,
    last_visited_at TEXT NOT NULL,
    PRIMARY KEY (owner, monument_id)
  ) WITHOUT ROWID;

  CREATE TRIGGER tally_added_visit AFTER INSERT ON visits BEGIN ${countIn} END;
  CREATE TRIGGER tally_removed_visit AFTER DELETE ON visits BEGIN ${countOut} END;
  CREATE TRIGGER tally_changed_visit AFTER UPDATE OF owner, monument_id, visited_at, deleted ON visits
  WHEN (OLD.owner, OLD.monument_id, OLD.visited_at, OLD.deleted)
    <> (NEW.owner, NEW.monument_id, NEW.visited_at, NEW.deleted)
  BEGIN ${countOut} ${countIn} END;
`;
