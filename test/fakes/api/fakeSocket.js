const NORMAL_CLOSE_CODE = 1000;

export function announceChange(account) {
  account.sockets.forEach((socket) => socket.deliverMessage('changed'));
}

/** Returns a WebSocket class whose instances are connected to the fake's /sync/socket. */
export function createFakeSocketClass(accounts) {
  return class FakeSocket {
    isClosed = false;

    constructor() {
      this.emitWhileOpen('onopen', {});
    }

    send(text) {
      this.account = accounts.findByAccessToken(JSON.parse(text).accessToken);
      if (this.account) {
        this.account.sockets.add(this);
        this.deliverMessage('ready');
      } else {
        this.close(4401);
      }
    }

    close(code = NORMAL_CLOSE_CODE) {
      if (!this.isClosed) {
        this.isClosed = true;
        this.account?.sockets.delete(this);
        Promise.resolve().then(() => this.onclose?.({ code }));
      }
    }

    deliverMessage(type) {
      this.emitWhileOpen('onmessage', { data: JSON.stringify({ type }) });
    }

    emitWhileOpen(handlerName, event) {
      Promise.resolve().then(() => this.isClosed || this[handlerName]?.(event));
    }
  };
}
