import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface RunningServer {
  url: string;
  server: Server;
}

/** Serves a web build on loopback. Port 0 takes any free port. */
export async function serveApp(folder: string, port: number): Promise<RunningServer> {
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: `http://localhost:${(server.address() as AddressInfo).port}`, server };
}
