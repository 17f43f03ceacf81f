import { act, renderHook } from '@testing-library/react-native';
import { useLogFilters } from './useLogFilters';

describe('useLogFilters', () => {
  test('new route filters replace all current filters', async () => {
    const { result, rerender } = await renderHook(useLogFilters);
    await act(() => result.current.updateFilters({ search: 'leak' }));
    await rerender({ cropKeys: ['maize'] });
    expect(result.current.filters).toMatchObject({ cropKeys: ['maize'], search: '' });
  });

  test('a removed route filter stays removed while the route is unchanged', async () => {
    const routeFilters = { cropKeys: [''] };
    const { result, rerender } = await renderHook(useLogFilters, { initialProps: routeFilters });
    await act(() => result.current.updateFilters({ cropKeys: [] }));
    await rerender(routeFilters);
    expect(result.current.isFiltered).toBe(false);
  });
});
