/** A write that the farm's other records forbid. `code` is "nameTaken", "hasEvents" or "hasActiveRun". */
export class ConflictError extends Error {
  constructor(code) {
    super(`The write conflicts with stored records: ${code}`);
    this.name = 'ConflictError';
    this.code = code;
  }
}

export function isConflictError(error) {
  return error instanceof ConflictError;
}
