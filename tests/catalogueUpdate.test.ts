import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createCatalogueHost } from '@/platform/catalogueHost.node';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { bundledRelease } from '@/services/catalogue/release';
import { updateCatalogue } from '@/services/catalogue/updateCatalogue';
import { catalogueHandler } from '../tools/catalogue/handler';
import { openDevice } from './support/device';
import { publishLater, testco } from './support/published';

const folder = publishLater((models) => [
  ...models.filter(({ id }) => id !== 'FTXP50N9'),
  ...testco,
]);
const testcoFile = readFileSync(join(folder, 'catalogue/testco-2099.01.01.json'), 'utf8');
afterAll(() => rmSync(folder, { recursive: true }));

/** The real handler, except where `interfere` answers first. */
async function serve(interfere = () => false, published = folder) {
  const requests = [];
  const handler = catalogueHandler(published);
  const server = createServer((request, response) => {
    requests.push(request);
    if (!interfere(request.url, response)) handler(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests, server };
}

const deviceAt = async (url, options = {}) =>
  (await openDevice({ ports: { catalogueHost: createCatalogueHost(url) }, ...options })).ctx;

async function expectUnchanged(ctx, reason) {
  await expect(updateCatalogue(ctx)).rejects.toThrow(reason);
  expect((await getCatalogue(ctx)).version).toBe(bundledRelease.manifest.version);
}

test('only changed files are fetched, prices stay, and a withdrawn model stays readable', async () => {
  const { url, requests } = await serve();
  const ctx = await deviceAt(url);
  await ctx.db.insertInto('modelPrices').values({ modelId: 'FTXP20N9', costHt: 10000 }).execute();
  expect(await updateCatalogue(ctx)).toEqual({ updated: true, version: '2099.01.01' });
  expect(requests.map((request) => request.url)).toEqual([
    '/catalogue/manifest.json',
    '/catalogue/daikin-2099.01.01.json',
    '/catalogue/testco-2099.01.01.json',
  ]);
  expect(
    requests.filter(
      ({ method, headers }) => method !== 'GET' || headers.cookie || headers.authorization,
    ),
  ).toEqual([]);
  const { models, byId } = await getCatalogue(ctx);
  expect([
    models.length,
    models.some(({ id }) => id === 'FTXP50N9'),
    byId.get('FTXP50N9').coolKw,
  ]).toEqual([557, false, 5]);
  expect(byId.get('FTXP20N9').price.sellHt).toBe(13000);
  expect((await updateCatalogue(ctx)).updated).toBe(false);
  const old = await serve(undefined, 'catalogue/published');
  await expect(
    updateCatalogue({ ...ctx, catalogueHost: createCatalogueHost(old.url) }),
  ).rejects.toThrow(/older version/);
});

const onTestco = (answer) => (url, response) => url.includes('testco') && answer(response);

test.each([
  [
    'a non-200',
    onTestco((response) => response.writeHead(503).end()),
    /Catalogue unchanged: .*error 503/,
  ],
  [
    'a wrong hash',
    onTestco((response) => response.end(testcoFile.replace('1000', '1001'))),
    /damaged/,
  ],
  ['an oversized body', onTestco((response) => response.end(testcoFile.repeat(500))), /damaged/],
  [
    'a cut-off body',
    onTestco(
      (response) => response.write(testcoFile.slice(0, 50), () => response.destroy()) || true,
    ),
    /damaged|offline/,
  ],
  [
    'a captive portal',
    (_url, response) => response.end('<html>Connectez-vous</html>'),
    /not a catalogue/,
  ],
  ['a silent server', () => true, /within 10 seconds/],
])('%s keeps the previous version', async (_fault, interfere, reason) => {
  await expectUnchanged(await deviceAt((await serve(interfere)).url), reason);
});

test('no server, or a stop in the middle of the switch, keeps the previous version', async () => {
  const { url, server } = await serve();
  const beforeStatement = (sql) => {
    if (sql.includes('into "settings"')) throw new Error('killed');
  };
  const ctx = await deviceAt(url, { onboarded: false, beforeStatement });
  await expectUnchanged(ctx, 'killed');
  expect(await ctx.db.selectFrom('catalogueFiles').select('path').execute()).toEqual([]);
  server.close().closeAllConnections();
  await expectUnchanged(ctx, /offline/);
});

test('catalogue:serve answers over HTTPS, cached and compressed, and gives nothing else', async () => {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  execFileSync(
    'openssl',
    [
      'req',
      '-x509',
      '-newkey',
      'rsa:2048',
      '-nodes',
      '-subj',
      '/CN=test',
      '-addext',
      'subjectAltName=IP:127.0.0.1',
      '-out',
      cert,
      '-keyout',
      key,
    ],
    { stdio: 'ignore' },
  );
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    'tools/catalogue/serve.ts',
    '--folder',
    folder,
    '--port',
    '0',
    '--cert',
    cert,
    '--key',
    key,
  ]);
  onTestFinished(() => void child.kill());
  const url = String((await once(child.stdout, 'data'))[0]).trim();
  const ctx = await deviceAt(url);
  await expectUnchanged(ctx, /cannot be reached/);
  setDefaultCACertificates([...getCACertificates(), readFileSync(cert, 'utf8')]);
  expect((await updateCatalogue(ctx)).updated).toBe(true);

  const daikin = `${url}/catalogue/daikin-2099.01.01.json`;
  const { headers } = await fetch(daikin);
  expect(headers.get('cache-control')).toMatch(/immutable/);
  expect(headers.get('content-encoding')).toMatch(/br|gzip/);
  expect((await fetch(`${url}/catalogue/manifest.json`)).headers.get('cache-control')).toBe(
    'no-cache',
  );
  const answers = [
    fetch(daikin, { headers: { 'if-none-match': headers.get('etag') } }),
    fetch(daikin, { method: 'PUT' }),
    fetch(`${url}/key.pem`),
    fetch(`${url}/catalogue/..%2fkey.pem`),
  ];
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([304, 405, 404, 404]);
});
