const MAX_NAMED_ZONE_COUNT = 4;

/** Names those of `zones` whose id is in `zoneIds`, and counts the rest of a long list. `t` translates "pumps". */
export function summarizeZones(zones, zoneIds, t) {
  const names = zones.filter((zone) => zoneIds.includes(zone.id)).map((zone) => zone.name);
  if (names.length === 0) {
    return t('zones.none');
  }
  const firstNames = names.slice(0, MAX_NAMED_ZONE_COUNT).join(', ');
  const otherCount = names.length - MAX_NAMED_ZONE_COUNT;
  return otherCount > 0 ? t('zones.more', { names: firstNames, otherCount }) : firstNames;
}
