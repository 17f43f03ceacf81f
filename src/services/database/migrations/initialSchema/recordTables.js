// There are no foreign keys, because an event can be pulled before its zone. The name_key indexes are not unique,
// because a pulled record can share its name with an unsent one until the server renames the latter.
export const RECORD_TABLES = `
  CREATE TABLE farm (
    id TEXT PRIMARY KEY NOT NULL,
    owner_id TEXT NOT NULL,
    name TEXT NOT NULL,
    currency TEXT NOT NULL,
    default_cost_per_m3 REAL,
    time_zone TEXT NOT NULL,
    season_start_month INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE water_source (
    id TEXT PRIMARY KEY NOT NULL,
    farm_id TEXT,
    name TEXT NOT NULL,
    license_number TEXT,
    allocations TEXT NOT NULL,
    created_by TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );

  CREATE TABLE zone (
    id TEXT PRIMARY KEY NOT NULL,
    farm_id TEXT,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    area_ha REAL NOT NULL,
    crop TEXT,
    status TEXT NOT NULL,
    created_by TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    field_labels TEXT NOT NULL,
    notes TEXT NOT NULL,
    boundary TEXT NOT NULL,
    holes TEXT NOT NULL
  );
  CREATE INDEX zone_by_name_key ON zone (name_key);

  CREATE TABLE pump (
    id TEXT PRIMARY KEY NOT NULL,
    farm_id TEXT,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    flow_rate_m3h REAL NOT NULL,
    flow_unit TEXT NOT NULL,
    cost_per_hour INTEGER,
    meter_factor_m3 REAL NOT NULL,
    water_source_id TEXT,
    notes TEXT NOT NULL,
    status TEXT NOT NULL,
    created_by TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  CREATE INDEX pump_by_name_key ON pump (name_key);

  CREATE TABLE zone_pump (
    id TEXT PRIMARY KEY NOT NULL,
    farm_id TEXT,
    zone_id TEXT NOT NULL,
    pump_id TEXT NOT NULL,
    created_by TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );

  CREATE TABLE active_run (
    id TEXT PRIMARY KEY NOT NULL,
    farm_id TEXT,
    zone_id TEXT NOT NULL,
    pump_id TEXT NOT NULL,
    start_at TEXT NOT NULL,
    start_meter_reading REAL,
    recorded_by TEXT,
    created_by TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );

  CREATE TABLE irrigation_event (
    id TEXT PRIMARY KEY NOT NULL,
    farm_id TEXT,
    zone_id TEXT NOT NULL,
    pump_id TEXT NOT NULL,
    start_at TEXT NOT NULL,
    end_at TEXT NOT NULL,
    duration_h REAL NOT NULL,
    volume_m3 REAL NOT NULL,
    volume_source TEXT NOT NULL,
    cost INTEGER,
    cost_source TEXT NOT NULL,
    crop TEXT,
    crop_key TEXT NOT NULL,
    notes TEXT NOT NULL,
    flow_rate_m3h REAL,
    cost_per_hour INTEGER,
    default_cost_per_m3 REAL,
    water_source_id TEXT,
    start_meter_reading REAL,
    end_meter_reading REAL,
    meter_factor_m3 REAL,
    recorded_by TEXT,
    recorded_by_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    photo_id TEXT,
    created_by TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
`;
