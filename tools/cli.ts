#!/usr/bin/env node
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { serveApp } from './serveApp';

const HELP = `Usage: hvac-quoting [--port NUMBER]

Serves the web build of Hvac Quoting, and its catalogue, to this computer only.
The records are in the browser, which keeps a separate set for each port.

  -p, --port NUMBER  default: $PORT, else 8081; 0 takes any free port
  -h, --help         show this text`;

/** This file is one folder deep, as source and as built. */
const root = join(__dirname, '..');

async function main(): Promise<void> {
  const { help, port } = parseArgs({
    options: {
      help: { type: 'boolean', short: 'h' },
      port: { type: 'string', short: 'p', default: process.env.PORT ?? '8081' },
    },
  }).values;
  if (help) return console.log(HELP);
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    throw new Error(`The port must be a number from 0 to 65535, not "${port}".`);
  const { url } = await serveApp(
    join(root, 'dist/web'),
    Number(port),
    join(root, 'catalogue/published'),
  );
  console.log(`Open ${url}`);
}

main().catch(({ code, message }: NodeJS.ErrnoException) => {
  const cause =
    code === 'EADDRINUSE' ? 'That port is in use: choose another with --port.' : message;
  console.error(`${cause}\nSee hvac-quoting --help.`);
  process.exitCode = 1;
});
