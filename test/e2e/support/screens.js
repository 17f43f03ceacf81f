import { Buffer } from 'node:buffer';
import { buildFeature, encodeGeoJson } from '../../boundaryFiles';
import { buildSquare } from '../../shapes';
import { expect } from './fixtures';

const clickControl = (role, name) => (page) => page.getByRole(role, { name, exact: true }).first().click();
const clickButton = (name) => clickControl('button', name);
const clickTab = (name) => clickControl('tab', name);

async function chooseBoundaryFile(page) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton('Choose a file')(page)]);
  const buffer = Buffer.from(encodeGeoJson([buildFeature([buildSquare()])]));
  await fileChooser.setFiles({ name: 'farm.geojson', mimeType: 'application/geo+json', buffer });
}

const ZONES = [clickTab('Zones')];
const ZONES_MENU = [...ZONES, clickButton('Zones menu')];
const ZONE = [...ZONES, clickButton(/^Creek Flat/)];
const ZONE_EDITOR = [...ZONE, clickButton('Edit zone')];
const IMPORT = [...ZONES_MENU, clickButton(/^Import/)];
const EVENT_EDITOR = [...ZONES, clickButton('Record irrigation for Creek Flat')];
const LOG = [clickTab('Log')];
const PUMPS = [clickTab('Pumps')];
const PUMP = [...PUMPS, clickButton(/^River Pump/)];
const REPORTS = [clickTab('Reports')];
const SETTINGS = [clickTab('Settings')];
const FARM_EDITOR = [...SETTINGS, clickButton(/^Farm details/)];
const WATER_SOURCES = [...SETTINGS, clickButton('Water sources')];

/** The demo farm's screens: `[name, steps from any tab, text that shows it has loaded, options]`. */
export const FARM_SCREENS = [
  ['ZonesMap', ZONES, 'East Pivot is running'],
  ['ZonesMap: menu', ZONES_MENU, 'Archived zones'],
  ['ZonesMap: coordinates', [...ZONES_MENU, clickButton(/^Go to coordinates/)], /^Latitude and longitude/],
  ['ZoneDetail', ZONE, 'm³ applied'],
  ['ZoneEditor', ZONE_EDITOR, /\d+ corners/],
  ['ZoneEditor: details', [...ZONE_EDITOR, clickButton('Next')], 'Field labels', { isPhoneOnly: true }],
  ['AssignPumps', [...ZONE, clickButton('Assign pumps')], 'Which pumps water'],
  ['ArchivedZones', [...ZONES_MENU, clickButton(/^Archived zones/)], 'Old Orchard'],
  ['BoundaryImport', IMPORT, 'Choose a file'],
  ['BoundaryImport: preview', [...IMPORT, chooseBoundaryFile], 'Import 1 zone'],
  ['EventEditor', EVENT_EDITOR, 'Save event'],
  ['EventEditor: Stop', [...ZONES, clickButton('Stop East Pivot')], 'Save event'],
  ['EventEditor: zone choice', [...LOG, clickButton('Record irrigation')], 'Which zone was watered?'],
  ['StartRun', [...ZONE, clickButton('Start')], 'Start run'],
  ['Log', LOG, /events? · /],
  ['Log: filter', [...LOG, clickButton('All pumps')], 'Done'],
  ['EventDetail', [...LOG, clickButton(/^Mango Block/)], 'Current version'],
  ['DeletedEvents', [...LOG, clickButton('Deleted events')], 'Open one to restore it'],
  ['Pumps', PUMPS, 'Bore Pump'],
  ['PumpDetail', PUMP, 'm³ pumped'],
  ['PumpEditor', [...PUMP, clickButton('Edit pump')], 'Save pump'],
  ['Reports', REPORTS, 'Volume by zone'],
  ['Reports: date range', [...REPORTS, clickButton(/This season/)], 'Use these dates'],
  ['Settings', SETTINGS, 'Everything is synced'],
  ['SyncStatus', [...SETTINGS, clickButton(/^Sync status/)], 'Sync now'],
  ['FarmEditor', FARM_EDITOR, 'Save farm'],
  ['FarmEditor: currency', [...FARM_EDITOR, clickButton(/^Currency/)], 'UAE Dirham'],
  ['WaterSources', WATER_SOURCES, 'Burdekin River'],
  ['WaterSourceEditor', [...WATER_SOURCES, clickButton('Edit Burdekin River')], 'Save water source'],
  ['WaterStatement', [...WATER_SOURCES, clickButton(/^Water statement/)], 'Running total'],
  ['PasswordChange', [...SETTINGS, clickButton('Change password')], 'Current password'],
  ['AccountDeletion', [...SETTINGS, clickButton('Delete account')], 'This permanently deletes'],
];

export async function waitForText(page, text) {
  // The screens under the open one stay in the document.
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');
  await expect(page.getByText(text).and(exposedElements).filter({ visible: true }).first()).toBeVisible();
}

/** Closes every sheet, dialog and screen above the current tab's first screen. */
export async function returnToTab(page) {
  const exitButtons = page.getByRole('button', { name: /^(Back|Close|Discard)$/ });
  await expect(async () => {
    if ((await exitButtons.count()) > 0) {
      await exitButtons.last().click({ timeout: 5000 });
    }
    expect(await exitButtons.count()).toBe(0);
    expect(await page.getByRole('tablist').isVisible()).toBe(true);
  }).toPass({ intervals: [0], timeout: 60_000 });
}
