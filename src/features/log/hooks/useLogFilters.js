import { useState } from 'react';

const EMPTY_FILTERS = { zoneIds: [], pumpIds: [], cropKeys: [], recordedBy: [], start: null, end: null, search: '' };

/** Holds the Log's filters. Each new `routeFilters` object, such as a report row's, replaces them. */
export function useLogFilters(routeFilters) {
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, ...routeFilters });
  const [appliedRouteFilters, setAppliedRouteFilters] = useState(routeFilters);

  if (routeFilters && routeFilters !== appliedRouteFilters) {
    setAppliedRouteFilters(routeFilters);
    setFilters({ ...EMPTY_FILTERS, ...routeFilters });
  }

  return {
    filters,
    isFiltered: Object.values(filters).some((value) => value?.length > 0),
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(EMPTY_FILTERS),
  };
}
