import { ACCOUNT_ROUTES, PUBLIC_ROUTES } from './api/authRoutes';
import { createFakeAccounts, expireAccessTokens, issueSession, revokeSessions } from './api/fakeAccounts';
import { announceChange, createFakeSocketClass } from './api/fakeSocket';
import { FARM_ROUTES } from './api/farmRoutes';
import { createErrorResponse } from './api/responses';

const AUTHENTICATED_ROUTES = { ...ACCOUNT_ROUTES, ...FARM_ROUTES };

async function parseRequest(request) {
  const { pathname: path, searchParams } = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    method: request.method,
    path,
    query: Object.fromEntries(searchParams),
    body: isJson ? JSON.parse(await request.text()) : new Uint8Array(await request.arrayBuffer()),
    accessToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

/**
 * An in-memory server for every route and the socket. It validates no record unless `rejectRecords` says how.
 * A function that takes an `email` defaults to the oldest account.
 */
export function createFakeApi() {
  const accounts = createFakeAccounts();
  const settings = { validateRecord: () => null, clockOffsetMs: 0 };
  const calls = [];
  let faults = [];

  function routeCall(call) {
    const photoId = call.path.match(/^\/photos\/([^/]+)/)?.[1];
    const routeKey = `${call.method} ${photoId ? call.path.replace(photoId, '{id}') : call.path}`;
    if (routeKey in PUBLIC_ROUTES) {
      return PUBLIC_ROUTES[routeKey]({ ...call, accounts });
    }
    const account = accounts.findByAccessToken(call.accessToken);
    return account
      ? AUTHENTICATED_ROUTES[routeKey]({ ...call, accounts, account, photoId, settings })
      : createErrorResponse(401, 'token_not_valid');
  }

  function takeFault(path) {
    const fault = faults.find(({ pathPrefix, callCount }) => path.startsWith(pathPrefix) && callCount > 0);
    if (fault) {
      fault.callCount -= 1;
    }
    return fault ?? {};
  }

  async function fetch(input, init) {
    const request = typeof input === 'string' ? new Request(input, init) : input;
    const call = await parseRequest(request);
    calls.push(call);
    const { dropsRequest, dropsResponse, delayMs, status } = takeFault(call.path);
    if (dropsRequest) {
      throw new TypeError('The request was dropped.');
    }
    const response = status ? createErrorResponse(status, status === 429 ? 'throttled' : 'error') : routeCall(call);
    if (dropsResponse) {
      throw new TypeError('The response was dropped.');
    }
    if (delayMs) {
      await waitUnlessAborted(delayMs, request.signal);
    }
    return response;
  }

  /** Writes rows as another device's push would, but without conflict rules or revisions. */
  function putRecords(recordsByTable, email) {
    const account = accounts.findByEmail(email);
    for (const [table, records] of Object.entries(recordsByTable)) {
      records.forEach((record) => account.farm.writeRecord(table, record));
    }
    announceChange(account);
  }

  function addFault(fault, pathPrefix = '/', callCount = Infinity) {
    faults.push({ ...fault, pathPrefix, callCount });
  }

  return {
    fetch,
    WebSocket: createFakeSocketClass(accounts),

    /** Returns a session. */
    createAccount({ email = 'pat@example.com', password = 'correct horse', displayName, records = {} } = {}) {
      const account = accounts.addAccount({ email, password, displayName });
      putRecords(records, email);
      return issueSession(account);
    },
    createSession: (email) => issueSession(accounts.findByEmail(email)),
    putRecords,
    /** Returns the rows of `table`, deleted ones too. */
    getRecords: (table, email) => accounts.findByEmail(email).farm.getRecords(table),
    getRevisions: (table, id, email) => accounts.findByEmail(email).farm.listRevisions(table, id),
    getPhotos: (email) => accounts.findByEmail(email).photosById,
    getResetCode: (email) => accounts.findByEmail(email).resetCode,
    getSockets: (email) => [...accounts.findByEmail(email).sockets],
    getCalls: (pathPrefix = '/') => calls.filter(({ path }) => path.startsWith(pathPrefix)),
    clearCalls: () => calls.splice(0),

    // Each fault applies to the next `callCount` calls under `pathPrefix`: by default, to all calls.
    dropRequests: (pathPrefix, callCount) => addFault({ dropsRequest: true }, pathPrefix, callCount),
    dropResponses: (pathPrefix, callCount) => addFault({ dropsResponse: true }, pathPrefix, callCount),
    delayResponses: (delayMs, pathPrefix, callCount) => addFault({ delayMs }, pathPrefix, callCount),
    refuseRequests: (status, pathPrefix, callCount) => addFault({ status }, pathPrefix, callCount),
    clearFaults() {
      faults = [];
    },
    /** `validateRecord(table, record)` returns the errors of a 422, or a falsy value for a valid record. */
    rejectRecords: (validateRecord) => Object.assign(settings, { validateRecord }),
    setClockOffset: (clockOffsetMs) => Object.assign(settings, { clockOffsetMs }),
    expireAccessTokens: (email) => expireAccessTokens(accounts.findByEmail(email)),
    revokeSessions: (email) => revokeSessions(accounts.findByEmail(email)),
  };
}
