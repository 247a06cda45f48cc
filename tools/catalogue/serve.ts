import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import { catalogueHandler } from './handler';

const { folder, host, port, cert, key } = parseArgs({
  options: {
    folder: { type: 'string', default: 'catalogue/published' },
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8443' },
    cert: { type: 'string' },
    key: { type: 'string' },
  },
}).values;

if (!cert !== !key) {
  console.error('HTTPS needs both --cert and --key.');
  process.exit(1);
}
const handler = catalogueHandler(folder);
const server =
  cert && key
    ? createSecureServer({ cert: readFileSync(cert), key: readFileSync(key) }, handler)
    : createServer(handler);
server.listen(Number(port), host, () =>
  console.log(`${cert ? 'https' : 'http'}://${host}:${(server.address() as AddressInfo).port}`),
);
