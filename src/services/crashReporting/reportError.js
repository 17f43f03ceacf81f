const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;
const IDENTIFIER_PATTERN = /^(\w*Error|ERR_[A-Z_]+|\d{3})$/;

/**
 * Returns a copy of `error` without farm data. Any message can quote a record, so the copy keeps only the error's type,
 * its Expo code or HTTP status, and its stack frames.
 */
export function sanitizeError(error, source) {
  const { name, code, status, message = '', stack = '' } = error instanceof Error ? error : {};
  const identifiers = [name, code, status].filter((value) => IDENTIFIER_PATTERN.test(value));
  const messageLineCount = String(message).split('\n').length;
  const frames = stack
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const sanitizedError = new Error(`${source}: ${identifiers.join(' ') || 'unknown error'}`);
  sanitizedError.stack = [`Error: ${sanitizedError.message}`, ...frames].join('\n');
  return sanitizedError;
}

/** @param {string} source A constant that names the caller, such as 'sync' or 'errorBoundary'. */
export async function reportError(crashReporter, error, source) {
  try {
    await crashReporter.recordError(sanitizeError(error, source));
  } catch {
    // A report that cannot be recorded is dropped.
  }
}
