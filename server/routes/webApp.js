import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { createCspHook } from '../plugins/securityHeaders.js';

// The web app reads this mark and takes its own origin as its server.
const OWN_SERVER_MARK = '<meta name="hallroll-server" content="self">';
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const self = "'self'";
const onSend = createCspHook({
  scriptSrc: [self, "'wasm-unsafe-eval'"],
  styleSrc: [self, "'unsafe-inline'"],
  imgSrc: [self, 'data:', 'blob:'],
  fontSrc: [self],
  manifestSrc: [self],
  workerSrc: [self],
  // Settings and scanned codes may name another server.
  connectSrc: ['*'],
});

export default async function webApp(app, { root }) {
  if (!root || !existsSync(join(root, 'index.html'))) return;
  await app.register(serveStatic, { root, serve: false, preCompressed: true, cacheControl: false });

  app.get('/*', { onSend }, async (request, reply) => {
    const path = request.params['*'];
    const forever = NAMED_BY_CONTENT.test(path);
    reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');

    const isScreen = !path.includes('.') && request.headers.accept?.includes('text/html');
    if (path && path !== 'index.html' && !isScreen) return reply.sendFile(path);
    const html = await readFile(join(root, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .send(html.replace('</head>', `${OWN_SERVER_MARK}</head>`));
  });
}
