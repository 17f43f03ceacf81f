// An invented farm in Queensland. Its boundaries follow the fields that the stand-in map draws there.
import { buildPivotRing } from '../../src/domain/geometry/pivot';

const buildRing = (...positions) => positions.map(([lat, lng]) => ({ lat, lng }));

export const FARM = {
  name: 'Riverbend Farm',
  currency: 'AUD',
  defaultCostPerM3: 4.5,
  timeZone: 'Australia/Brisbane',
  seasonStartMonth: 7,
};

export const WATER_SOURCE = { name: 'Burdekin River', licenseNumber: 'WL-604417' };
export const ALLOCATION_M3 = 190_000;

export const WORKER_NAMES = ['Tom', 'Maria'];

export const EVENT_NOTES = [
  'Flushed the filters first.',
  'Tail water reached the drain early.',
  'Hot and windy.',
  'Fixed a leak at the third riser.',
  'Fertigated with urea.',
];

export const PUMPS = [
  {
    name: 'River Pump',
    flowRateM3h: 180,
    flowUnit: 'litersPerSecond',
    costPerHour: 1450,
    notes: 'Check the foot valve after a flood.',
    hasWaterSource: true,
    firstMeterReading: 412_380,
  },
  {
    name: 'Dam Pump',
    flowRateM3h: 125,
    flowUnit: 'megalitersPerDay',
    costPerHour: null,
    hasWaterSource: true,
    firstMeterReading: null,
  },
  {
    name: 'Bore Pump',
    flowRateM3h: 100,
    flowUnit: 'cubicMetersPerHour',
    costPerHour: 980,
    hasWaterSource: false,
    firstMeterReading: null,
  },
];

export const RUN = { zoneName: 'East Pivot', pumpName: 'River Pump', elapsedH: 2.25 };

// A zone is watered by the first of its `pumpNames`. The zones of one pump have different `daysSinceWatering`, so that
// their events never overlap.
export const ZONES = [
  {
    name: 'Dam Paddock',
    crop: 'Sugarcane',
    fieldLabels: ['2'],
    boundary: buildRing(
      [-19.570305, 147.400848],
      [-19.570004, 147.403444],
      [-19.572667, 147.403144],
      [-19.57271, 147.401254],
    ),
    holes: [
      buildRing(
        [-19.572124, 147.402401],
        [-19.571894, 147.40225],
        [-19.571588, 147.402278],
        [-19.571385, 147.402468],
        [-19.571405, 147.402709],
        [-19.571635, 147.40286],
        [-19.57194, 147.402832],
        [-19.572143, 147.402642],
      ),
    ],
    schedule: { pumpNames: ['Dam Pump'], daysSinceWatering: 3, durationH: 12 },
  },
  {
    name: 'North Block',
    crop: 'Sugarcane',
    fieldLabels: ['3A', '3B'],
    boundary: buildRing(
      [-19.569999, 147.403562],
      [-19.569963, 147.405849],
      [-19.572585, 147.406442],
      [-19.572662, 147.403262],
    ),
    schedule: { pumpNames: ['Bore Pump', 'River Pump'], daysSinceWatering: 0, durationH: 9 },
  },
  {
    name: 'Shed Block',
    crop: 'Sugarcane',
    fieldLabels: ['4'],
    boundary: buildRing(
      [-19.572831, 147.401253],
      [-19.572788, 147.403144],
      [-19.575303, 147.403455],
      [-19.575559, 147.400825],
    ),
    schedule: { pumpNames: ['Dam Pump', 'Bore Pump'], daysSinceWatering: 9, durationH: 12 },
  },
  {
    name: 'House Paddock',
    crop: 'Potatoes',
    previousCrop: 'Mung beans',
    fieldLabels: ['5'],
    boundary: buildRing(
      [-19.572788, 147.403264],
      [-19.572711, 147.406445],
      [-19.575598, 147.406016],
      [-19.575303, 147.403575],
    ),
    schedule: { pumpNames: ['Bore Pump'], daysSinceWatering: 5, durationH: 6 },
  },
  {
    name: 'East Pivot',
    crop: 'Maize',
    previousCrop: 'Lucerne',
    boundary: buildPivotRing({ center: { lat: -19.574021, lng: 147.40765 }, radiusM: 104 }),
    schedule: { pumpNames: ['River Pump'], daysSinceWatering: 12, durationH: 6 },
  },
  {
    name: 'Creek Flat',
    crop: 'Lucerne',
    fieldLabels: ['7'],
    notes: 'The bottom corner stays wet for a week after rain.',
    boundary: buildRing(
      [-19.575677, 147.400832],
      [-19.575421, 147.403463],
      [-19.577749, 147.403766],
      [-19.578069, 147.401276],
    ),
    schedule: { pumpNames: ['River Pump'], daysSinceWatering: 2, durationH: 6 },
  },
  {
    name: 'Mango Block',
    crop: 'Mangoes',
    fieldLabels: ['8'],
    boundary: buildRing(
      [-19.575422, 147.403584],
      [-19.575717, 147.406025],
      [-19.578127, 147.406643],
      [-19.57775, 147.403888],
    ),
    schedule: { pumpNames: ['Bore Pump'], daysSinceWatering: 1, durationH: 3 },
  },
  {
    name: 'River Block',
    crop: 'Sugarcane',
    fieldLabels: ['9A', '9B'],
    boundary: buildRing(
      [-19.575716, 147.406149],
      [-19.575014, 147.408993],
      [-19.578042, 147.409221],
      [-19.578126, 147.406767],
    ),
    schedule: { pumpNames: ['River Pump'], daysSinceWatering: 6, durationH: 12 },
  },
];
