import { LOCAL_VALUE_TABLES } from './localValueTables';
import { RECORDING_INDEXES } from './recordingIndexes';
import { RECORD_TABLES } from './recordTables';
import { SYNC_TABLES } from './syncTables';

export const INITIAL_SCHEMA = `
  ${RECORD_TABLES}
  ${RECORDING_INDEXES}
  ${SYNC_TABLES}
  ${LOCAL_VALUE_TABLES}
`;
