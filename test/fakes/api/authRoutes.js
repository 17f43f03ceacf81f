import { issueSession, issueToken, revokeSessions } from './fakeAccounts';
import { createEmptyResponse, createErrorResponse, createJsonResponse } from './responses';

const MIN_PASSWORD_LENGTH = 8;
const RESET_CODE = '48151623';

function replacePassword(account, newPassword) {
  if (newPassword.length < MIN_PASSWORD_LENGTH) {
    return createErrorResponse(400, 'password_too_short', 'newPassword');
  }
  Object.assign(account, { password: newPassword, resetCode: null });
  revokeSessions(account);
  return createJsonResponse(issueSession(account));
}

export const PUBLIC_ROUTES = {
  'GET /health': () => createJsonResponse({ status: 'ok' }),

  'POST /auth/signup'({ accounts, body }) {
    if (accounts.findByEmail(body.email)) {
      return createErrorResponse(400, 'email_taken', 'email');
    }
    if (body.password.length < MIN_PASSWORD_LENGTH) {
      return createErrorResponse(400, 'password_too_short', 'password');
    }
    return createJsonResponse(issueSession(accounts.addAccount(body)), 201);
  },

  'POST /auth/signin'({ accounts, body }) {
    const account = accounts.findByEmail(body.email);
    return account?.password === body.password
      ? createJsonResponse(issueSession(account))
      : createErrorResponse(401, 'invalid_credentials');
  },

  'POST /auth/refresh'({ accounts, body }) {
    const account = accounts.findByRefreshToken(body.refreshToken);
    return account
      ? createJsonResponse({ accessToken: issueToken(account.accessTokens) })
      : createErrorResponse(401, 'token_not_valid');
  },

  'POST /auth/signout'({ accounts, body }) {
    accounts.findByRefreshToken(body.refreshToken)?.refreshTokens.delete(body.refreshToken);
    return createEmptyResponse();
  },

  'POST /auth/password-reset'({ accounts, body }) {
    const account = accounts.findByEmail(body.email);
    if (account) {
      account.resetCode = RESET_CODE;
    }
    return createEmptyResponse();
  },

  'POST /auth/password-reset/confirm'({ accounts, body }) {
    const account = accounts.findByEmail(body.email);
    return account?.resetCode === body.code
      ? replacePassword(account, body.newPassword)
      : createErrorResponse(400, 'invalid_code', 'code');
  },
};

export const ACCOUNT_ROUTES = {
  'POST /auth/password-change': ({ account, body }) =>
    account.password === body.currentPassword
      ? replacePassword(account, body.newPassword)
      : createErrorResponse(400, 'wrong_password', 'currentPassword'),

  'POST /auth/delete-account'({ accounts, account, body }) {
    if (account.password !== body.password) {
      return createErrorResponse(400, 'wrong_password', 'password');
    }
    revokeSessions(account);
    accounts.deleteAccount(account);
    return createEmptyResponse();
  },
};
