import { once } from 'node:events';
import { createReadStream, readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { WEB_EXPORT_DIRECTORY } from './paths';

// Chromium detects the type of fonts and images from their content.
const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
};

/** Serves the web export on a free port, with index.html for every route of the app. */
export async function startWebServer() {
  const fileNames = new Set(
    readdirSync(WEB_EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' }),
  );
  const server = createServer((request, response) => {
    const requestedName = new URL(request.url ?? '/', 'http://localhost').pathname.slice(1);
    const fileName = fileNames.has(requestedName) ? requestedName : 'index.html';
    const contentType = CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', contentType);
    createReadStream(path.join(WEB_EXPORT_DIRECTORY, fileName)).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
