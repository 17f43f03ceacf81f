import createClient from 'openapi-fetch';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

// A captive portal or a proxy can respond with status 200 to a request that never reached the server.
function isInterceptedResponse({ status, headers }, data) {
  return status !== 204 && (data === undefined || Boolean(headers.get('Content-Type')?.startsWith('text/')));
}

export function createApiClient({ apiUrl, fetch }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch });

  async function sendWithTimeout(method, path, { timeoutMs = DEFAULT_TIMEOUT_MS, ...options }) {
    const controller = new AbortController();
    let timeoutId;
    // Aborting is not enough: on Android, Expo's fetch never settles the read of a body that is cut off.
    const timeout = new Promise((_resolve, reject) => {
      timeoutId = setTimeout(() => {
        reject(new Error(`No complete response within timeoutMs (${timeoutMs}).`));
        controller.abort();
      }, timeoutMs);
    });
    try {
      return await Promise.race([client.request(method, path, { ...options, signal: controller.signal }), timeout]);
    } catch (error) {
      throw new NetworkError(error);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  /**
   * Resolves to the response body, or throws an ApiError or a NetworkError.
   *
   * @param {keyof import('./schema').paths} path
   * @param options The options of openapi-fetch (`body`, `params`, `parseAs` and others), and `timeoutMs`.
   */
  async function sendRequest(method, path, options = {}) {
    const { data, error, response } = await sendWithTimeout(method, path, options);
    if (!response.ok) {
      throw new ApiError(response.status, error?.errors);
    }
    if (isInterceptedResponse(response, data)) {
      throw new NetworkError(new Error(`A response with status ${response.status} has a text body or none.`));
    }
    return data;
  }

  return { sendRequest };
}
