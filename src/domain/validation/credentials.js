import { collectErrors } from './collectErrors';

const MIN_PASSWORD_LENGTH = 8;

const validatePassword = (password) => password === '' && { code: 'passwordRequired' };

const VALIDATORS_BY_FIELD = {
  email: (email) => !/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim()) && { code: 'emailInvalid' },
  password: validatePassword,
  currentPassword: validatePassword,
  newPassword: (password) => password.length < MIN_PASSWORD_LENGTH && { code: 'password_too_short' },
  code: (code) => !/^\d{8}$/.test(normalizeResetCode(code)) && { code: 'codeFormat' },
};

export function normalizeResetCode(code) {
  return code.replace(/[\s-]/g, '');
}

/** Validates the fields that `credentials` has. The server applies the remaining password rules. */
export function validateCredentials(credentials) {
  const entries = Object.entries(credentials).map(([field, value]) => [field, VALIDATORS_BY_FIELD[field](value)]);
  return collectErrors(Object.fromEntries(entries));
}
