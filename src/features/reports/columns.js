import { DEPTH_DECIMALS } from '../../domain/depth';

/** The columns of reports and statements. Volumes and amounts take their decimals from the table and the currency. */
export const COLUMNS = {
  areaHa: { unit: 'ha', decimals: 2 },
  eventCount: { decimals: 0 },
  durationH: { decimals: 1, csvDecimals: 2 },
  depthMm: { unit: 'mm', decimals: DEPTH_DECIMALS },
  mlPerHa: { decimals: 2 },
  cost: { isMoney: true },
  costPerHa: { isMoney: true },
  costPerMl: { isMoney: true },
  uncostedEventCount: { decimals: 0 },
  volumeM3: { unit: 'm³', isVolume: true },
  meteredM3: { unit: 'm³', isVolume: true },
  calculatedM3: { unit: 'm³', isVolume: true },
  runningTotalM3: { unit: 'm³', isVolume: true },
  allocationM3: { unit: 'm³', isVolume: true },
  remainingM3: { unit: 'm³', isVolume: true },
};

/** Returns a title with its unit, such as "Depth (mm)". `currencyLabel` is the unit of an amount. */
export function getColumnHeading(column, t, currencyLabel) {
  const unit = COLUMNS[column].isMoney ? currencyLabel : COLUMNS[column].unit;
  const title = t(`columns.${column}`);
  return unit ? `${title} (${unit})` : title;
}
