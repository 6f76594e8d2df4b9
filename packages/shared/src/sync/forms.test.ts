import { expect, test } from 'vitest';

import { createServerFormSchema, joinFormSchema } from '.';

test.each([
  '01AB-CDEF-GH1K-MNPQ',
  ' olab cdef ghik mnpq\n',
  '01ABCDEFGH1KMNPQ',
  '０１ＡＢ－ＣＤＥＦーＧＨ１Ｋ–ＭＮＰＱ',
  'upbow://join#01AB-CDEF-GH1K-MNPQ',
  'https://sync.upbow.test/join#code=01AB-CDEF-GH1K-MNPQ',
])('the join form normalises %j', (code) => {
  expect(joinFormSchema.parse({ code })).toEqual({ code: '01AB-CDEF-GH1K-MNPQ' });
});

test.each([
  '',
  '01AB-CDEF-GH1K-MNP',
  '01AB-CDEF-GH1K-MNPQR',
  '01AB-CDEF-GH1K-MNPU',
  'upbow://join?code=01AB-CDEF-GH1K-MNPQ',
])('the join form refuses %j', (code) => {
  expect(joinFormSchema.safeParse({ code }).error.issues).toMatchObject([
    { path: ['code'], message: 'pairingCode' },
  ]);
});

test.each([
  [' ', null],
  ['Sync.Upbow.test', 'https://sync.upbow.test'],
  ['sync.upbow.test:8443/upbow/', 'https://sync.upbow.test:8443/upbow'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://[::1]:3000/', 'http://[::1]:3000'],
])('the server form turns %j into %j', (url, expected) => {
  expect(createServerFormSchema(false).parse({ url })).toEqual({ url: expected });
});

test.each([
  ['not a url', 'serverUrl'],
  ['ftp://sync.upbow.test', 'serverUrl'],
  ['https://user:password@sync.upbow.test', 'serverUrl'],
  ['https://sync.upbow.test/?page=1', 'serverUrl'],
  [`https://sync.upbow.test/${'x'.repeat(200)}`, 'serverUrl'],
  ['http://sync.upbow.test', 'serverInsecure'],
  ['http://localhost.upbow.test', 'serverInsecure'],
])('the server form refuses %j with %s', (url, message) => {
  expect(createServerFormSchema(false).safeParse({ url }).error.issues).toMatchObject([
    { path: ['url'], message },
  ]);
});

test('allowsPlainHttp permits any HTTP server', () => {
  const values = { url: 'http://sync.upbow.test' };

  expect(createServerFormSchema(true).parse(values)).toEqual(values);
});
