export const SYNC_TABLES = `
  -- The queue. A change whose errors are not NULL was rejected by the server.
  CREATE TABLE pending_change (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    change_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('edit', 'stop', 'resend')),
    changed_by TEXT,
    errors TEXT,
    record TEXT NOT NULL
  );
  CREATE INDEX pending_change_by_record ON pending_change (table_name, record_id);
  CREATE INDEX pending_change_in_push_order ON pending_change (table_name, sequence) WHERE errors IS NULL;
  CREATE INDEX pending_change_rejected ON pending_change (sequence) WHERE errors IS NOT NULL;
  CREATE INDEX pending_change_unsent ON pending_change (table_name, sequence) WHERE kind != 'resend' OR errors IS NOT NULL;

  -- The newest server version of each row that has a queued change.
  CREATE TABLE server_record (
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (table_name, record_id)
  );

  CREATE TABLE sync_notice (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL CHECK (kind IN ('renamed', 'archived', 'superseded', 'stopConflict')),
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    local_record TEXT NOT NULL,
    server_record TEXT NOT NULL,
    UNIQUE (kind, table_name, record_id)
  );

  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_pulled_at TEXT,
    last_synced_at TEXT
  );
  INSERT INTO sync_state (id) VALUES (1);

  CREATE TABLE suspended_index (sql TEXT NOT NULL);
`;
