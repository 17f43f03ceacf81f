// Runs the client on the phone's JavaScript stack: React Native's Request and Headers under Expo's fetch.
// Only the native module below them is replaced.
import { fetch as expoFetch } from 'expo/fetch';
import { Headers, Request } from 'whatwg-fetch';
import { createApiClient } from './createApiClient';
import { NetworkError } from './errors';

const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;

function createPhoneClient({ status = 200, readText = async () => '{"hasMore":false}' } = {}) {
  Object.assign(globalThis, { Headers, Request });
  Object.assign(NativeResponse.prototype, { status, _rawHeaders: [], text: readText });
  const start = jest.spyOn(NativeRequest.prototype, 'start');
  return {
    client: createApiClient({ apiUrl: 'https://rillbook.test', fetch: expoFetch }),
    getNativeRequest() {
      const [url, { method, headers }, bytes] = start.mock.lastCall;
      return { url, method, headers: Object.fromEntries(headers), bytes: bytes && [...bytes] };
    },
  };
}

test('a JSON body reaches the native request as UTF-8, with its headers', async () => {
  const { client, getNativeRequest } = createPhoneClient();

  await client.sendRequest('POST', '/sync/push', {
    body: { name: 'Peña' },
    headers: { Authorization: 'Bearer token' },
  });

  expect(getNativeRequest()).toEqual({
    url: 'https://rillbook.test/sync/push',
    method: 'POST',
    headers: { authorization: 'Bearer token', 'content-type': 'application/json' },
    bytes: [...Buffer.from('{"name":"Peña"}')],
  });
});

test('a GET reaches the native request with its query and without a body', async () => {
  const { client, getNativeRequest } = createPhoneClient();

  await client.sendRequest('GET', '/sync/pull', { params: { query: { since: '2026-01-01T00:00:00.000Z' } } });

  expect(getNativeRequest()).toMatchObject({
    url: 'https://rillbook.test/sync/pull?since=2026-01-01T00%3A00%3A00.000Z',
    bytes: null,
  });
});

test('a binary body reaches the native request unchanged', async () => {
  const { client, getNativeRequest } = createPhoneClient({ status: 204 });
  const options = { params: { path: { id: '1' } }, body: Uint8Array.of(255, 216, 0), bodySerializer: (body) => body };

  await client.sendRequest('PUT', '/photos/{id}', options);

  expect(getNativeRequest().bytes).toEqual([255, 216, 0]);
});

test('the native response is parsed as JSON', async () => {
  expect(await createPhoneClient().client.sendRequest('GET', '/sync/pull')).toEqual({ hasMore: false });
});

test('a body whose native read never settles throws a NetworkError at the timeout', async () => {
  jest.useFakeTimers();
  const { client } = createPhoneClient({ readText: () => new Promise(() => {}) });

  const request = client.sendRequest('GET', '/sync/pull', { timeoutMs: 1000 });

  await Promise.all([expect(request).rejects.toThrow(NetworkError), jest.advanceTimersByTimeAsync(1000)]);
});
