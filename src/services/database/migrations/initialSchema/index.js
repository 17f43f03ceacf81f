import { LOCAL_VALUE_TABLES } from './localValueTables';
import { LOG_INDEXES } from './logIndexes';
import { PHOTO_TABLE } from './photoTable';
import { RECORDING_INDEXES } from './recordingIndexes';
import { RECORD_TABLES } from './recordTables';
import { REPORT_INDEXES } from './reportIndexes';
import { SYNC_TABLES } from './syncTables';

export const INITIAL_SCHEMA = `
  ${RECORD_TABLES}
  ${RECORDING_INDEXES}
  ${LOG_INDEXES}
  ${REPORT_INDEXES}
  ${SYNC_TABLES}
  ${PHOTO_TABLE}
  ${LOCAL_VALUE_TABLES}
`;
