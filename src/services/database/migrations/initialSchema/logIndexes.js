export const LOG_INDEXES = `
  CREATE INDEX irrigation_event_by_start ON irrigation_event (start_at, volume_m3) WHERE deleted = 0;
  CREATE INDEX irrigation_event_in_zone_log ON irrigation_event (zone_id, start_at) WHERE deleted = 0;
  CREATE INDEX irrigation_event_deleted ON irrigation_event (start_at) WHERE deleted = 1;
`;
