import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { beforeAll, expect, it } from 'vitest';

import { startInProcessServer } from './in-process-server';

const PAGE = '<!doctype html><title>Upbow</title>';
const SCRIPT = 'export {};';
const BUNDLE_NAME = `index-${'0f'.repeat(16)}.js`;
const FILES = {
  'index.html': PAGE,
  'index.html.br': brotliCompressSync(PAGE),
  'sw.js': SCRIPT,
  [BUNDLE_NAME]: SCRIPT,
  [`${BUNDLE_NAME}.br`]: brotliCompressSync(SCRIPT),
  [`${BUNDLE_NAME}.gz`]: gzipSync(SCRIPT),
};

let server;

function fetchPath(urlPath, headers = {}, method = 'GET') {
  return fetch(`${server.url}${urlPath}`, { headers, method });
}

beforeAll(async () => {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'upbow-web-'));
  for (const [fileName, content] of Object.entries(FILES)) {
    await writeFile(path.join(webDirectory, fileName), content);
  }
  server = await startInProcessServer({ env: { WEB_DIRECTORY: webDirectory } });
  return async () => {
    await server.close();
    await rm(webDirectory, { recursive: true });
  };
});

it.each(['/', '/sync', '/join', '/sessions/1/edit'])(
  'serves the app for a navigation to %s',
  async (urlPath) => {
    const response = await fetchPath(urlPath, { accept: 'text/html', 'accept-encoding': 'br' });
    expect([response.status, await response.text()]).toEqual([200, PAGE]);
  },
);

it('answers a request for a missing script with 404', async () => {
  expect((await fetchPath('/missing.js')).status).toBe(404);
});

it.each(['br', 'gzip'])('serves the precompressed %s file', async (encoding) => {
  const response = await fetchPath(`/${BUNDLE_NAME}`, { 'accept-encoding': encoding });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': encoding,
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(await response.text()).toBe(SCRIPT);
});

it.each([
  [`/${BUNDLE_NAME}`, 'public, max-age=31536000, immutable'],
  ['/', 'no-cache'],
  ['/join', 'no-cache'],
  ['/sw.js', 'no-cache'],
])('serves %s with Cache-Control: %s', async (urlPath, expected) => {
  const { headers } = await fetchPath(urlPath, { accept: 'text/html' });
  expect(headers.get('cache-control')).toBe(expected);
});

it('sends the content security policy', async () => {
  const { headers } = await fetchPath('/');
  expect(headers.get('content-security-policy').split(';')).toEqual([
    "default-src 'self'",
    "script-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "connect-src 'self' https:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

it('answers a CORS preflight that has no token', async () => {
  const response = await fetchPath(
    '/sync/all',
    { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' },
    'OPTIONS',
  );
  expect(response.status).toBe(204);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': expect.stringContaining('Authorization'),
  });
});

it('lets another origin read an error and its Retry-After', async () => {
  const { headers } = await fetchPath('/sync/pull', { origin: 'http://localhost:8081' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Retry-After',
  });
});
