import auth from './auth.json';
import boundaryFiles from './boundaryFiles.json';
import common from './common.json';
import events from './events.json';
import farm from './farm.json';
import log from './log.json';
import map from './map.json';
import photos from './photos.json';
import pumps from './pumps.json';
import reports from './reports.json';
import settings from './settings.json';
import sync from './sync.json';
import waterSources from './waterSources.json';
import zoneEditor from './zoneEditor.json';
import zones from './zones.json';

export const en = {
  auth,
  boundaryFiles,
  common,
  events,
  farm,
  log,
  map,
  photos,
  pumps,
  reports,
  settings,
  sync,
  waterSources,
  zoneEditor,
  zones,
};
