/** The fields that make up a version of an event, in display order. */
export const VERSION_FIELDS = [
  'zoneId',
  'pumpId',
  'start',
  'end',
  'durationH',
  'volumeM3',
  'volumeSource',
  'flowRateM3h',
  'startMeterReading',
  'endMeterReading',
  'meterFactorM3',
  'cost',
  'costSource',
  'costPerHour',
  'defaultCostPerM3',
  'waterSourceId',
  'crop',
  'recordedBy',
  'notes',
  'photoId',
];

export function listChangedFields(previousVersion, version) {
  return VERSION_FIELDS.filter((field) => previousVersion[field] !== version[field]);
}

function isSameVersion(first, second) {
  return (
    first.updatedAt === second.updatedAt &&
    first.deleted === second.deleted &&
    listChangedFields(first, second).length === 0
  );
}

function getChangeKind(previousVersion, version) {
  if (version.deleted) {
    return 'deleted';
  }
  // Two devices that stop one run each create its event, with the run's updatedAt.
  if (!previousVersion || previousVersion.updatedAt === version.updatedAt) {
    return 'created';
  }
  return previousVersion.deleted ? 'restored' : 'edited';
}

function getChangeTime({ updatedAt, end }, receivedAt) {
  // A stopped run's event has the updatedAt of the run's start, so the time of the stop is unknown.
  if (updatedAt < end) {
    return null;
  }
  // A device clock that is ahead stamps an updatedAt in the future.
  return updatedAt > receivedAt ? receivedAt : updatedAt;
}

/** Orders `revisions` as last-writer-wins does, oldest first, without the copies that "Send everything again" adds. */
function listDistinctRevisions(revisions) {
  return [...revisions]
    .reverse()
    .filter(({ record }, index, all) => all.findIndex((other) => isSameVersion(other.record, record)) === index)
    .sort((first, second) => Date.parse(first.record.updatedAt) - Date.parse(second.record.updatedAt));
}

/**
 * Turns the server's `revisions` (last received first) into history entries, newest first. An entry's
 * `previousVersion` is the latest earlier version that the server applied, or `null`.
 */
export function buildEventHistory(revisions, currentEvent) {
  const entries = [];
  let previousVersion = null;
  for (const { changeId, changedBy, receivedAt, outcome, record: version } of listDistinctRevisions(revisions)) {
    const isSuperseded = outcome === 'superseded';
    entries.unshift({
      changeId,
      changedBy,
      changedAt: getChangeTime(version, receivedAt),
      receivedAt,
      kind: getChangeKind(previousVersion, version),
      version,
      previousVersion,
      isSuperseded,
      isCurrent: isSameVersion(currentEvent, version),
      isRestorable: !version.deleted && listChangedFields(currentEvent, version).length > 0,
    });
    if (!isSuperseded) {
      previousVersion = version;
    }
  }
  return entries;
}
