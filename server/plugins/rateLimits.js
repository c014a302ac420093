import rateLimit from '@fastify/rate-limit';
import plugin from 'fastify-plugin';

/** Two counters per address, so that a full hall cannot lock its leader out. */
export default plugin(async (app, { perMinute }) => {
  await app.register(rateLimit, { global: false });
  const counter = () =>
    perMinute > 0 ? [app.rateLimit({ max: perMinute, timeWindow: 60_000 })] : [];
  app.decorate('limits', { registrations: counter(), leader: counter() });
});
