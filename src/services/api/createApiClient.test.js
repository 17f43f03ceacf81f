import { createFakeApi } from '../../../test/fakes/fakeApi';
import { downloadPhoto, uploadPhoto } from '../photos/photoRequests';
import { createApiClient } from './createApiClient';
import { NetworkError } from './errors';

const createClient = (fetch) => createApiClient({ apiUrl: 'https://rillbook.test', fetch });

test('a 4xx throws an ApiError with the status and the errors of the body', async () => {
  const body = { email: 'nobody@example.com', password: 'wrong' };

  await expect(createClient(createFakeApi().fetch).sendRequest('POST', '/auth/signin', { body })).rejects.toMatchObject(
    {
      name: 'ApiError',
      status: 401,
      errors: [{ code: 'invalid_credentials' }],
    },
  );
});

test("a proxy's HTML error page throws an ApiError without errors", async () => {
  const client = createClient(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  await expect(client.sendRequest('GET', '/health')).rejects.toMatchObject({ status: 502, errors: [] });
});

test("a captive portal's HTML page with status 200 throws a NetworkError", async () => {
  const client = createClient(async () => new Response('<h1>Accept the terms</h1>'));
  await expect(client.sendRequest('GET', '/health')).rejects.toThrow(NetworkError);
});

test("a captive portal's HTML page is not returned as a photo's bytes", async () => {
  const headers = { 'Content-Type': 'text/html' };
  const client = createClient(async () => new Response('<h1>Accept the terms</h1>', { headers }));
  await expect(downloadPhoto(client, 'photo-id', { isThumbnail: true })).rejects.toThrow(NetworkError);
});

test("a proxy's empty response with status 200 does not confirm an upload", async () => {
  const client = createClient(async () => new Response(null));
  await expect(uploadPhoto(client, 'photo-id', new Uint8Array(1))).rejects.toThrow(NetworkError);
});

test('a response that takes longer than timeoutMs throws a NetworkError', async () => {
  jest.useFakeTimers();
  const api = createFakeApi();
  api.delayResponses(1001);

  const request = createClient(api.fetch).sendRequest('GET', '/health', { timeoutMs: 1000 });

  await Promise.all([expect(request).rejects.toThrow(NetworkError), jest.advanceTimersByTimeAsync(2000)]);
});
