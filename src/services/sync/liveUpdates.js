import { getBackoffDelayMs } from './backoff';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Keeps a socket open and calls `onChange` whenever the server may have new rows. Returns a function that stops it. */
export function startLiveUpdates({ adapters, api, onChange }) {
  const url = `${adapters.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/socket`;
  let socket;
  let sentToken;
  let reconnectTimeoutId;
  let failureCount = 0;
  let isStopped = false;

  function openSocket() {
    socket = new adapters.WebSocket(url);
    socket.onopen = sendToken;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function sendToken() {
    sentToken = api.getAccessToken();
    socket.send(JSON.stringify({ type: 'authenticate', accessToken: sentToken }));
  }

  // Both messages call for a pull: 'changed' follows a push, and 'ready' a period in which pushes went unannounced.
  function handleMessage() {
    failureCount = 0;
    onChange();
  }

  async function handleClose({ code }) {
    if (code === TOKEN_REFUSED_CLOSE_CODE) {
      // After a failed refresh, the next connection is refused too and refreshes again.
      await api.refreshAccessToken(sentToken).catch(() => {});
    }
    if (!isStopped) {
      failureCount += 1;
      reconnectTimeoutId = setTimeout(openSocket, getBackoffDelayMs(failureCount));
    }
  }

  openSocket();
  return function stopLiveUpdates() {
    isStopped = true;
    clearTimeout(reconnectTimeoutId);
    socket.close();
  };
}
