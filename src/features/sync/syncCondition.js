// In order of urgency.
const CONDITIONS = [
  { name: 'expired', icon: 'account-alert-outline', tone: 'error', applies: (status) => status.isExpired },
  { name: 'rejected', icon: 'cloud-alert', tone: 'error', applies: (status) => status.rejectedChanges.length > 0 },
  { name: 'offline', icon: 'cloud-off-outline', tone: 'warning', applies: (status) => !status.isOnline },
  { name: 'failed', icon: 'cloud-alert', tone: 'warning', applies: (status) => status.failureKind !== null },
  { name: 'sending', icon: 'cloud-upload-outline', tone: 'water', applies: (status) => status.pendingCount > 0 },
  { name: 'wrongClock', icon: 'clock-alert-outline', tone: 'warning', applies: (status) => status.isClockWrong },
  { name: 'notices', icon: 'information-outline', tone: 'water', applies: (status) => status.notices.length > 0 },
  { name: 'synced', icon: 'cloud-check-outline', tone: 'green', applies: () => true },
];

/** Returns the `name`, `icon` and `tone` of the most urgent condition in the result of useSyncStatus. */
export function getSyncCondition(status) {
  return CONDITIONS.find(({ applies }) => applies(status));
}
