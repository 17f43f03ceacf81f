import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { buildFarm } from '../../../../test/builders';
import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createFakeApi } from '../../../../test/fakes/fakeApi';
import { AdaptersContext } from '../../../hooks/useAdapters';
import { useFarm } from '../../../hooks/useFarm';
import { createQueryClient } from '../../../services/queryClient';
import { saveSession } from '../../../services/session/sessionStorage';
import { createStore } from '../../../store/createStore';
import { useSession } from '../hooks/useSession';
import { SessionProvider } from './SessionProvider';

async function renderSession() {
  jest.useFakeTimers();
  const api = createFakeApi();
  const [adapters, store, queryClient] = [createFakeAdapters({ api }), createStore(), createQueryClient()];
  await saveSession(adapters.secureStore, api.createAccount({ records: { farm: [buildFarm()] } }));
  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <SessionProvider>{children}</SessionProvider>
        </QueryClientProvider>
      </StoreProvider>
    </AdaptersContext>
  );
  const { result } = await renderHook(() => ({ session: useSession(), farm: useFarm() }), { wrapper });
  await waitFor(() => expect(result.current.farm).toMatchObject({ name: 'Riverbend Farm' }));
  return { api, store, queryClient, result };
}

test('a query is refetched when a pull changes its table', async () => {
  const { api, result } = await renderSession();
  api.putRecords({ farm: [buildFarm({ name: 'Hilltop' })] });
  await waitFor(() => expect(result.current.farm.name).toBe('Hilltop'));
});

test('sign-out leaves no data in the query cache', async () => {
  const { queryClient, result } = await renderSession();
  await act(() => result.current.session.signOut());
  expect(queryClient.getQueriesData({}).filter(([, data]) => data !== undefined)).toEqual([]);
});
