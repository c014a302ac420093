import { pino } from 'pino';

/** URLs hold tokens and PostgreSQL's messages may quote values, so neither is ever logged. */
export function createLog(level = 'info') {
  return pino({
    level,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err: (error) => ({ code: error.code, stack: error.severity ? undefined : error.stack }),
    },
  });
}
