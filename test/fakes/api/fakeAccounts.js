import { randomUUID } from 'node:crypto';
import { FARM_ID, USER_ID } from '../../builders';
import { createFakeFarm } from './fakeFarm';

const normalizeEmail = (email) => email.trim().toLowerCase();

export function createFakeAccounts() {
  const accounts = new Set();
  const findAccount = (predicate) => [...accounts].find(predicate);
  let isFirstAccount = true;

  return {
    /** The first account has the ids that test/builders.js uses. */
    addAccount({ email, password, displayName = '' }) {
      const [farmId, userId] = isFirstAccount ? [FARM_ID, USER_ID] : [randomUUID(), randomUUID()];
      isFirstAccount = false;
      const account = {
        user: { id: userId, email: normalizeEmail(email), displayName, createdAt: new Date().toISOString() },
        password,
        resetCode: null,
        farmId,
        farm: createFakeFarm({ farmId, userId }),
        photosById: new Map(),
        accessTokens: new Set(),
        refreshTokens: new Set(),
        sockets: new Set(),
      };
      accounts.add(account);
      return account;
    },
    deleteAccount: (account) => accounts.delete(account),
    /** Without an `email`, returns the oldest account. */
    findByEmail: (email) => findAccount(({ user }) => email === undefined || user.email === normalizeEmail(email)),
    findByAccessToken: (token) => findAccount(({ accessTokens }) => accessTokens.has(token)),
    findByRefreshToken: (token) => findAccount(({ refreshTokens }) => refreshTokens.has(token)),
  };
}

export function issueToken(tokens) {
  const token = randomUUID();
  tokens.add(token);
  return token;
}

export function issueSession({ accessTokens, refreshTokens, user, farmId }) {
  return { accessToken: issueToken(accessTokens), refreshToken: issueToken(refreshTokens), user, farmId };
}

export function expireAccessTokens(account) {
  account.accessTokens.clear();
  account.sockets.forEach((socket) => socket.close(4401));
}

export function revokeSessions(account) {
  account.refreshTokens.clear();
  expireAccessTokens(account);
}
