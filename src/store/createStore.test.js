import { sessionEnded } from '../features/auth/slice/sessionSlice';
import { filtersChanged } from '../features/reports/slice/reportSlice';
import { createStore } from './createStore';

test('sessionEnded resets the other slices', () => {
  const store = createStore();
  const { report: initialState } = store.getState();
  store.dispatch(filtersChanged({ cropKeys: ['maize'] }));
  expect(store.getState().report).not.toEqual(initialState);

  store.dispatch(sessionEnded());

  expect(store.getState().report).toEqual(initialState);
});
