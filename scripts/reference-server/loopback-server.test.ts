import { createAxiosHttpClient } from '@/core/http/axios-http-client';

import type { Fault } from './fault';
import { type LoopbackServer, startLoopbackServer } from './loopback-server';

const NOW_MS = Date.parse('2027-01-04T04:00:00Z');

let server: LoopbackServer;

beforeEach(async () => {
  server = await startLoopbackServer({
    getNowMs: () => NOW_MS,
    routes: (['kmb', 'citybus'] as const).map((service) => ({
      service,
      pattern: /^\/echo\/(\w+)$/,
      createReply: ({ parameters }) => ({ body: parameters[0] }),
    })),
  });
});

afterEach(() => server.close());

function requestEcho(baseUrl: string, timeoutMs?: number) {
  const url = `${baseUrl}/echo/abcd?t=1`;
  return createAxiosHttpClient().send({ url, timeoutMs });
}

it('dates a reply by its own clock', async () => {
  expect((await requestEcho(server.endpoints.kmb))._unsafeUnwrap()).toEqual({
    text: 'abcd',
    serverTimeMs: NOW_MS,
    etag: null,
  });
});

it('logs the service and the path of a request', async () => {
  await requestEcho(server.endpoints.citybus);
  expect(server.requests).toMatchObject([
    { service: 'citybus', method: 'GET', path: '/echo/abcd' },
  ]);
});

it('applies a fault to one service only', async () => {
  server.setFault('citybus', { kind: 'reset' });
  expect((await requestEcho(server.endpoints.kmb)).isOk()).toBe(true);
});

it.each<[Fault, string]>([
  [{ kind: 'status', status: 500 }, 'status'],
  [{ kind: 'status', status: 403 }, 'refused'],
  [{ kind: 'reset' }, 'network'],
  [{ kind: 'abort' }, 'network'],
])('turns the fault %j into an error of kind %s', async (fault, kind) => {
  server.setFault('kmb', fault);
  const result = await requestEcho(server.endpoints.kmb);
  expect(result._unsafeUnwrapErr().kind).toBe(kind);
});

it('lets a stalled request time out', async () => {
  server.setFault('kmb', { kind: 'stall' });
  const result = await requestEcho(server.endpoints.kmb, 50);
  expect(result._unsafeUnwrapErr().kind).toBe('timeout');
});

it.each<[Fault, RegExp]>([
  [{ kind: 'truncate' }, /^ab$/],
  [{ kind: 'html' }, /^<!doctype html>/],
  [{ kind: 'delay', delayMs: 10 }, /^abcd$/],
])('answers the fault %j with a body like %s', async (fault, pattern) => {
  server.setFault('kmb', fault);
  const result = await requestEcho(server.endpoints.kmb);
  expect(result._unsafeUnwrap().text).toMatch(pattern);
});
