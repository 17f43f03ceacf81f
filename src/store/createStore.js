import { combineSlices, configureStore } from '@reduxjs/toolkit';

export function createStore() {
  return configureStore({ reducer: combineSlices() });
}
