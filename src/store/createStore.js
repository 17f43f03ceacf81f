import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { sessionEnded, sessionSlice } from '../features/auth/slice/sessionSlice';
import { reportSlice } from '../features/reports/slice/reportSlice';
import { boundaryEditorSlice } from '../features/zoneEditor/slice/boundaryEditorSlice';

const slicesReducer = combineSlices(sessionSlice, boundaryEditorSlice, reportSlice);

// Every slice is reset at sign-out, so that nothing carries over to the next account.
function rootReducer(state, action) {
  return slicesReducer(sessionEnded.match(action) ? undefined : state, action);
}

export function createStore() {
  return configureStore({ reducer: rootReducer });
}
