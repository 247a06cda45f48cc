import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import compression from 'compression';
import sirv from 'sirv';
import { MANIFEST_PATH, PUBLISHED_PATH } from '@/domain/catalogueFormat';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const refuse =
  (status: number): RequestListener =>
  (_request, response) =>
    void response.writeHead(status).end();

/** Serves a published folder, read-only, and logs nothing. Any other address goes to `otherwise`. */
export function catalogueHandler(folder: string, otherwise = refuse(404)): RequestListener {
  const compress = compression() as unknown as Middleware;
  // `dev` looks at the disk for each request, so a new version needs no restart.
  const files = sirv(folder, {
    dev: true,
    etag: true,
    extensions: [],
    setHeaders(response, path) {
      response.setHeader(
        'Cache-Control',
        path === `/${MANIFEST_PATH}` ? 'no-cache' : 'public, max-age=31536000, immutable',
      );
      response.setHeader('Access-Control-Allow-Origin', '*');
    },
  });
  return (request, response) => {
    if (!PUBLISHED_PATH.test(request.url?.slice(1) ?? '')) otherwise(request, response);
    else if (request.method !== 'GET' && request.method !== 'HEAD') refuse(405)(request, response);
    else compress(request, response, () => files(request, response));
  };
}
