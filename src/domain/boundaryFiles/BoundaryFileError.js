/** A file that cannot be imported. `code` and `params` select the message that the user sees. */
export class BoundaryFileError extends Error {
  constructor(code, params = {}, options = undefined) {
    super(`Boundary file rejected with code ${code}`, options);
    this.name = 'BoundaryFileError';
    this.code = code;
    this.params = params;
  }
}

/** Returns the result of `callLibrary`, and converts what it throws into a BoundaryFileError with `code`. */
export function convertErrors(code, callLibrary) {
  try {
    return callLibrary();
  } catch (cause) {
    throw cause instanceof BoundaryFileError ? cause : new BoundaryFileError(code, {}, { cause });
  }
}
