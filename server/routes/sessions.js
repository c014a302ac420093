import {
  closeSchema,
  leaderKeySchema,
  pollSchema,
  publishSchema,
  submissionSchema,
} from '../../src/validation/protocol.js';
import { sendError } from '../errors.js';
import { params } from '../plugins/zodSchemas.js';

function requireKey(request, reply, done) {
  const key = /^bearer (.*)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.leaderKey = leaderKeySchema.safeParse(key).data;
  if (request.leaderKey) done();
  else sendError(reply, { error: 'key_missing' });
}

/** Sends a store's `result` with `statusCode`, or as an error response if it is not `ok`. */
function sendResult(reply, statusCode, { ok, ...result }) {
  if (!ok) return sendError(reply, result);
  return reply.code(statusCode).send(statusCode === 204 ? undefined : result);
}

/** The five calls. See docs/api.md. */
export default async function sessions(app, { store }) {
  app.decorateRequest('leaderKey');
  const leaderWrite = [requireKey, ...app.limits.leader];

  app.post('/sessions', {
    onRequest: leaderWrite,
    schema: { body: publishSchema },
    async handler({ body, leaderKey }, reply) {
      return sendResult(reply, 200, await store.publish({ ...body, leaderKey }));
    },
  });

  app.get('/sessions/:token', {
    schema: { params },
    async handler({ params: { token } }, reply) {
      return sendResult(reply, 200, await store.form({ token }));
    },
  });

  app.post('/sessions/:token/rows', {
    onRequest: app.limits.registrations,
    schema: { params, body: submissionSchema },
    async handler({ params: { token }, body: { values, submissionId } }, reply) {
      return sendResult(reply, 201, await store.register({ token, values, submissionId }));
    },
  });

  app.get('/sessions/:token/rows', {
    onRequest: requireKey,
    schema: { params, querystring: pollSchema },
    async handler({ params: { token }, query: { after, wait }, leaderKey }, reply) {
      return sendResult(reply, 200, await store.rows({ token, leaderKey, after, wait }));
    },
  });

  app.delete('/sessions/:token', {
    onRequest: leaderWrite,
    schema: { params, querystring: closeSchema },
    async handler({ params: { token }, query: { after }, leaderKey }, reply) {
      return sendResult(reply, 204, await store.close({ token, leaderKey, after }));
    },
  });
}
