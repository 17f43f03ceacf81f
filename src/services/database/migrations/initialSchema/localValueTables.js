export const LOCAL_VALUE_TABLES = `
  CREATE TABLE draft (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE preference (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  -- A draft whose key is a run's id ends with that run, on whichever device it is stopped, cancelled or discarded.
  CREATE TRIGGER delete_draft_of_ended_run AFTER UPDATE OF deleted ON active_run WHEN NEW.deleted = 1
  BEGIN
    DELETE FROM draft WHERE key = NEW.id;
  END;

  CREATE TRIGGER delete_draft_of_discarded_run AFTER DELETE ON active_run
  BEGIN
    DELETE FROM draft WHERE key = OLD.id;
  END;
`;
