// Pages of undeleted events use the two report indexes, which are ordered by start_at and by (zone_id, start_at).
export const LOG_INDEXES = `
  CREATE INDEX irrigation_event_deleted ON irrigation_event (start_at) WHERE deleted = 1;
`;
