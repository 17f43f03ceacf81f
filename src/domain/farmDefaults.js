import { isCurrencyCode } from './money';

const JANUARY = 1;
const JULY = 7;
const JULY_SEASON_REGIONS = ['AU', 'NZ'];

/** Returns the farm that Farm Setup starts from on a device with `locale`. */
export function getFarmDefaults({ regionCode, currencyCode, timeZone }) {
  return {
    name: '',
    currency: isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    defaultCostPerM3: null,
    timeZone,
    seasonStartMonth: JULY_SEASON_REGIONS.includes(regionCode) ? JULY : JANUARY,
  };
}
