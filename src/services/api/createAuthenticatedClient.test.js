import { createFakeApi } from '../../../test/fakes/fakeApi';
import { createApiClient } from './createApiClient';
import { createAuthenticatedClient } from './createAuthenticatedClient';
import { NetworkError } from './errors';

function createSignedInClient() {
  const api = createFakeApi();
  const onExpire = jest.fn();
  const client = createAuthenticatedClient({
    client: createApiClient({ apiUrl: 'https://rillbook.test', fetch: api.fetch }),
    session: api.createAccount(),
    onExpire,
  });
  return { api, client, onExpire, pullPage: () => client.sendRequest('GET', '/sync/pull') };
}

test('a 401 refreshes the access token and repeats the request', async () => {
  const { api, pullPage } = createSignedInClient();
  api.expireAccessTokens();

  await pullPage();

  expect(api.getCalls().map(({ path }) => path)).toEqual(['/sync/pull', '/auth/refresh', '/sync/pull']);
});

test('concurrent requests share one refresh', async () => {
  const { api, pullPage } = createSignedInClient();
  api.expireAccessTokens();

  await Promise.all([pullPage(), pullPage(), pullPage()]);

  expect(api.getCalls('/auth/refresh')).toHaveLength(1);
});

test('a second 401 is thrown without another refresh', async () => {
  const { api, pullPage } = createSignedInClient();
  api.refuseRequests(401, '/sync/pull');

  await expect(pullPage()).rejects.toMatchObject({ status: 401 });
  expect(api.getCalls('/auth/refresh')).toHaveLength(1);
});

test('a revoked refresh token expires the session', async () => {
  const { api, onExpire, pullPage } = createSignedInClient();
  api.revokeSessions();

  await expect(pullPage()).rejects.toMatchObject({ status: 401 });
  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a refresh that cannot reach the server does not expire the session', async () => {
  const { api, onExpire, pullPage } = createSignedInClient();
  api.expireAccessTokens();
  api.dropRequests('/auth/refresh');

  await expect(pullPage()).rejects.toThrow(NetworkError);
  expect(onExpire).not.toHaveBeenCalled();
});

test('a refusal of tokens that have since been replaced does not expire the session', async () => {
  jest.useFakeTimers();
  const { api, client, onExpire, pullPage } = createSignedInClient();
  api.revokeSessions();
  api.delayResponses(1000, '/auth/refresh');

  const request = pullPage();
  await jest.advanceTimersByTimeAsync(500);
  client.setTokens(api.createSession());
  await Promise.all([request, jest.advanceTimersByTimeAsync(1000)]);

  expect(onExpire).not.toHaveBeenCalled();
});
