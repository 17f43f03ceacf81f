import { ApiError, NetworkError } from '../api/errors';

// `kind` selects the message in sync status. A lost connection is routine in the field, so it is no crash report.
const NETWORK = { kind: 'network', isRetryable: true, isReportable: false };
const SERVER = { kind: 'server', isRetryable: true, isReportable: true };
const TOO_LARGE = { kind: 'tooLarge', isRetryable: false, isReportable: true };
const REFUSED = { kind: 'refused', isRetryable: false, isReportable: true };
const DEVICE = { kind: 'device', isRetryable: true, isReportable: true };

export function classifySyncFailure(error) {
  if (error instanceof NetworkError) {
    return NETWORK;
  }
  if (!(error instanceof ApiError)) {
    return DEVICE;
  }
  if (error.status === 408 || error.status === 429 || error.status >= 500) {
    return SERVER;
  }
  return error.status === 413 ? TOO_LARGE : REFUSED;
}
