/** The icon of each table, and the route that edits one of its records. A run is corrected by stopping it. */
export const RECORD_TYPES = {
  farm: { icon: 'barn', getEditorRoute: () => ['FarmEditor'] },
  waterSource: { icon: 'waves', getEditorRoute: ({ id }) => ['WaterSourceEditor', { waterSourceId: id }] },
  zone: { icon: 'vector-polygon', getEditorRoute: ({ id }) => ['ZoneEditor', { zoneId: id }] },
  pump: { icon: 'water-pump', getEditorRoute: ({ id }) => ['PumpEditor', { pumpId: id }] },
  zonePump: { icon: 'water-pump', getEditorRoute: ({ zoneId }) => ['AssignPumps', { zoneId }] },
  activeRun: { icon: 'timer-outline', getEditorRoute: ({ id }) => ['EventEditor', { runId: id }] },
  irrigationEvent: { icon: 'water', getEditorRoute: ({ id }) => ['EventEditor', { eventId: id }] },
};
