import { announceChange } from './fakeSocket';
import { createEmptyResponse, createErrorResponse, createJsonResponse } from './responses';

const createSyncResponse = (body, { clockOffsetMs }) =>
  createJsonResponse({ ...body, serverTime: new Date(Date.now() + clockOffsetMs).toISOString() });

function getPhoto({ account, photoId }) {
  return account.photosById.has(photoId)
    ? new Response(account.photosById.get(photoId), { headers: { 'Content-Type': 'image/jpeg' } })
    : createErrorResponse(404, 'not_found');
}

export const FARM_ROUTES = {
  'POST /sync/push'({ account, body, settings }) {
    const results = account.farm.pushChanges(body.changes, settings.validateRecord);
    if (results.some(({ status }) => status === 200)) {
      announceChange(account);
    }
    return createSyncResponse({ results }, settings);
  },

  'GET /sync/pull': ({ account, query, settings }) =>
    createSyncResponse(account.farm.pullChanges(query.since ?? null), settings),

  'GET /sync/revisions': ({ account, query }) =>
    createJsonResponse({ revisions: account.farm.listRevisions(query.table, query.id) }),

  'PUT /photos/{id}'({ account, photoId, body }) {
    account.photosById.set(photoId, body);
    return createEmptyResponse();
  },

  'GET /photos/{id}': getPhoto,
  'GET /photos/{id}/thumbnail': getPhoto,
};
