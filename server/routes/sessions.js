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

/** The five calls. See docs/api.md. */
export default async function sessions(app, { store }) {
  app.decorateRequest('leaderKey');

  const answer = (call, status) => async (request, reply) => {
    const { body, querystring } = request.routeOptions.schema;
    const { ok, ...result } = await store[call]({
      ...(body && request.body),
      ...(querystring && request.query),
      ...request.params,
      leaderKey: request.leaderKey,
    });
    if (!ok) return sendError(reply, result);
    return reply.code(status).send(status === 204 ? undefined : result);
  };
  const leaderWrite = [requireKey, ...app.limits.leader];

  app.post('/sessions', {
    onRequest: leaderWrite,
    schema: { body: publishSchema },
    handler: answer('publish', 200),
  });

  app.get('/sessions/:token', { schema: { params }, handler: answer('form', 200) });

  app.post('/sessions/:token/rows', {
    onRequest: app.limits.registrations,
    schema: { params, body: submissionSchema },
    handler: answer('register', 201),
  });

  app.get('/sessions/:token/rows', {
    onRequest: requireKey,
    schema: { params, querystring: pollSchema },
    handler: answer('rows', 200),
  });

  app.delete('/sessions/:token', {
    onRequest: leaderWrite,
    schema: { params, querystring: closeSchema },
    handler: answer('close', 204),
  });
}
