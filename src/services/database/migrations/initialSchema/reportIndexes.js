// Each index holds every column that its queries read, so that no report visits the table's rows.
export const REPORT_INDEXES = `
  -- Totals by zone, which need no sorting in this order.
  CREATE INDEX irrigation_event_zone_totals
    ON irrigation_event (zone_id, start_at, pump_id, crop_key, duration_h, volume_m3, cost)
    WHERE deleted = 0;

  -- The other groupings, allocations and water statements.
  CREATE INDEX irrigation_event_period_totals
    ON irrigation_event (start_at, zone_id, pump_id, crop_key, duration_h, volume_m3, cost, volume_source, water_source_id)
    WHERE deleted = 0;
`;
