import { createSlice } from '@reduxjs/toolkit';

const NO_FILTERS = { zoneIds: [], cropKeys: [], pumpIds: [] };
const DEFAULT_SORT = { column: 'name', isDescending: false };

export const reportSlice = createSlice({
  name: 'report',
  initialState: {
    rangeSelection: { preset: 'thisSeason' },
    filters: NO_FILTERS,
    groupBy: 'zone',
    sort: DEFAULT_SORT,
    isCompared: false,
  },
  reducers: {
    rangeSelected(state, { payload: rangeSelection }) {
      state.rangeSelection = rangeSelection;
    },
    filtersChanged(state, { payload: filters }) {
      state.filters = { ...state.filters, ...filters };
    },
    filtersCleared(state) {
      state.filters = NO_FILTERS;
    },
    groupingSelected(state, { payload: groupBy }) {
      state.groupBy = groupBy;
      state.sort = DEFAULT_SORT;
    },
    // Figures sort from the largest first. Selecting the sorted column again reverses it.
    sortColumnSelected(state, { payload: column }) {
      const isDescending = column === state.sort.column ? !state.sort.isDescending : column !== 'name';
      state.sort = { column, isDescending };
    },
    comparisonToggled(state) {
      state.isCompared = !state.isCompared;
    },
  },
});

export const {
  rangeSelected,
  filtersChanged,
  filtersCleared,
  groupingSelected,
  sortColumnSelected,
  comparisonToggled,
} = reportSlice.actions;

export const selectReportOptions = (state) => state.report;
