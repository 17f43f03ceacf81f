/** Returns "10.00 ha · Sugarcane". `formatArea` comes from useFormatters. */
export function describeZone({ areaHa, crop }, formatArea) {
  return [formatArea(areaHa), crop].filter(Boolean).join(' · ');
}
