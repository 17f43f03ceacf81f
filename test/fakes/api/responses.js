export function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

export function createEmptyResponse() {
  return new Response(null, { status: 204 });
}

export function createErrorResponse(status, code, field = null) {
  return createJsonResponse({ errors: [{ field, code, message: code }] }, status);
}
