export const RECORDING_INDEXES = `
  -- A zone's pumps and its last event.
  CREATE INDEX zone_pump_by_zone ON zone_pump (zone_id) WHERE deleted = 0;
  CREATE INDEX irrigation_event_by_zone_and_end ON irrigation_event (zone_id, end_at) WHERE deleted = 0;

  -- A pump's overlapping events and its last meter reading.
  CREATE INDEX irrigation_event_by_pump_and_end ON irrigation_event (pump_id, end_at) WHERE deleted = 0;
  CREATE INDEX irrigation_event_with_reading ON irrigation_event (pump_id, end_at)
    WHERE deleted = 0 AND end_meter_reading IS NOT NULL;

  -- Every stopped run leaves a deleted row.
  CREATE INDEX active_run_undeleted ON active_run (start_at) WHERE deleted = 0;
`;
