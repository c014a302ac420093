import Fastify, { LogController } from 'fastify';
import { LIMITS } from '../src/validation/limits.js';
import { errorCode, sendError } from './errors.js';
import registrationPage from './page/routes.js';
import rateLimits from './plugins/rateLimits.js';
import securityHeaders from './plugins/securityHeaders.js';
import zodSchemas from './plugins/zodSchemas.js';
import sessions from './routes/sessions.js';
import webApp from './routes/webApp.js';

/** The HTTP server around a store. It serves the web app too if `webRoot` holds a build. */
export async function buildApp({ store, log, webRoot, rateLimit = 0, trustProxy = false }) {
  const onError = (error, request, reply) => sendError(reply, errorCode(error, request));
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: onError,
    return503OnClosing: false,
  });

  app.setErrorHandler(onError);
  app.setNotFoundHandler((_request, reply) => sendError(reply, { error: 'not_found' }));
  app.addHook('preClose', async () => {
    // Or the connection of each poll answered here would stay open and hold the shutdown up.
    app.server.keepAliveTimeout = 1;
    store.drain();
  });

  await app.register(zodSchemas);
  await app.register(securityHeaders);
  await app.register(rateLimits, { perMinute: rateLimit });
  await app.register(sessions, { store });
  await app.register(registrationPage, { store });
  await app.register(webApp, { root: webRoot });

  app.get('/health', async () => {
    await store.ping();
    return { status: 'ok' };
  });

  return app;
}
