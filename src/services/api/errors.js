/** The server answered with a status outside 2xx. */
export class ApiError extends Error {
  /** @param {{ field: string | null, code: string, message: string }[]} errors */
  constructor(status, errors = []) {
    super(`The server responded with status ${status}.`);
    this.name = 'ApiError';
    this.status = status;
    this.errors = errors;
  }
}

/** No complete, readable response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  constructor(cause) {
    super('The request failed or timed out.', { cause });
    this.name = 'NetworkError';
  }
}
