import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));
const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/nunito'),
);

function serveDirectory(root: string, pathPrefix: string): MiddlewareHandler {
  return serveStatic({ root, rewriteRequestPath: (path) => path.slice(pathPrefix.length) });
}

export const assetRoutes = new Hono();

assetRoutes.use((context, next) => {
  context.header('Cache-Control', 'private, max-age=3600');
  return next();
});
assetRoutes.get('/nunito/*', serveDirectory(FONT_DIRECTORY, '/assets/nunito'));
assetRoutes.get('/*', serveDirectory(PUBLIC_DIRECTORY, '/assets'));
