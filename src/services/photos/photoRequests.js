// A photo of several megabytes needs minutes on a weak mobile connection.
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export function uploadPhoto(api, photoId, bytes) {
  return api.sendRequest('PUT', '/photos/{id}', {
    params: { path: { id: photoId } },
    headers: { 'Content-Type': 'application/octet-stream' },
    body: bytes,
    bodySerializer: (body) => body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export async function downloadPhoto(api, photoId, { isThumbnail }) {
  const options = { params: { path: { id: photoId } }, parseAs: 'arrayBuffer' };
  const buffer = isThumbnail
    ? await api.sendRequest('GET', '/photos/{id}/thumbnail', options)
    : await api.sendRequest('GET', '/photos/{id}', { ...options, timeoutMs: TRANSFER_TIMEOUT_MS });
  return new Uint8Array(buffer);
}
