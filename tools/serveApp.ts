import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { catalogueHandler } from './catalogue/handler';

export interface RunningServer {
  url: string;
  server: Server;
}

/** Serves a web build, and the catalogue beside it, on loopback. Port 0 takes any free port. */
export async function serveApp(
  folder: string,
  port: number,
  catalogue = 'catalogue/published',
): Promise<RunningServer> {
  const server = createServer(
    catalogueHandler(catalogue, sirv(folder, { single: true, etag: true })),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: `http://localhost:${(server.address() as AddressInfo).port}`, server };
}
