import { STATUS_BY_ERROR } from '../src/validation/protocol.js';

/** Puts anything thrown into the protocol's terms. What is not the caller's fault is a 503. */
export function errorCode(error, request) {
  if (error.statusCode === 413) return { error: 'too_large' };
  if (error.statusCode === 429) return { error: 'rate_limited' };
  // A token of the wrong shape is one more unknown token.
  if (error.validationContext === 'params') return { error: 'closed' };
  if (error.statusCode < 500) return { error: 'invalid_request', fields: error.fields };
  request.log.error({ req: request, err: error }, 'Request failed');
  return { error: 'unreachable' };
}

export function sendError(reply, { error, fields }) {
  return reply
    .code(STATUS_BY_ERROR[error])
    .header('cache-control', 'no-store')
    .send({ error, fields });
}
