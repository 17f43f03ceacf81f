/**
 * Wraps an API client so that each request carries the access token and is repeated once, with a refreshed token, after
 * a 401. Calls `onExpire` when the server refuses the refresh token.
 */
export function createAuthenticatedClient({ client, session, onExpire }) {
  let { accessToken, refreshToken } = session;
  let pendingRefresh = null;

  async function requestAccessToken() {
    const sentToken = refreshToken;
    // After setTokens, the response to an earlier refresh is obsolete, whether it succeeded or not.
    const isCurrent = () => sentToken === refreshToken;
    try {
      const body = await client.sendRequest('POST', '/auth/refresh', { body: { refreshToken: sentToken } });
      if (isCurrent()) {
        accessToken = body.accessToken;
      }
    } catch (error) {
      if (!isCurrent()) {
        return;
      }
      if (error.status === 401) {
        onExpire();
      }
      throw error;
    }
  }

  /** Replaces `refusedToken`, unless another caller already has. Concurrent callers share one request. */
  async function refreshAccessToken(refusedToken) {
    if (refusedToken === accessToken) {
      pendingRefresh ??= requestAccessToken().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
  }

  function sendWithToken(method, path, options) {
    const headers = { ...options.headers, Authorization: `Bearer ${accessToken}` };
    return client.sendRequest(method, path, { ...options, headers });
  }

  async function sendRequest(method, path, options = {}) {
    const sentToken = accessToken;
    try {
      return await sendWithToken(method, path, options);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      await refreshAccessToken(sentToken);
      return sendWithToken(method, path, options);
    }
  }

  return {
    sendRequest,
    refreshAccessToken,
    getAccessToken: () => accessToken,
    setTokens(newSession) {
      ({ accessToken, refreshToken } = newSession);
    },
    revokeRefreshToken: () => client.sendRequest('POST', '/auth/signout', { body: { refreshToken } }),
  };
}
