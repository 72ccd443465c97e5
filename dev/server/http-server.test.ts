import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { type HttpServer, startHttpServer } from './http-server';
import { createRecordingRoutes } from './recordings';

let server: HttpServer;

beforeAll(async () => {
  server = await startHttpServer(0, {
    frontend: { handleRequest: (_request, response) => response.end() },
    requests: createRecordingRoutes(`${__dirname}/missing-directory`),
    sockets: { '/socket': async (accept) => (await accept()).close() },
  });
});
afterAll(() => server.close());

async function getStatusCode(path: string, headers = {}) {
  const [response] = await once(get(server.url + path, { headers }), 'response');
  return response.resume().statusCode;
}

const FOREIGN_HEADERS = [
  { origin: 'http://example.test' },
  { origin: 'http://127.0.0.1:1' },
  { origin: 'null' },
  { host: 'rebound.example.test' },
];

test('serves its own origin', async () => {
  expect(await getStatusCode('/', { origin: server.url })).toBe(200);
  await once(new WebSocket(`${server.url}/socket`, { origin: server.url }), 'open');
});

test.each(FOREIGN_HEADERS)('refuses a request with %o', async (headers) => {
  expect(await getStatusCode('/', headers)).toBe(403);
});

test.each(FOREIGN_HEADERS)('refuses a WebSocket with %o', async (headers) => {
  await expect(once(new WebSocket(`${server.url}/socket`, { headers }), 'open')).rejects.toThrow('403');
});

test('refuses a recording name that leaves the directory', async () => {
  const response = await fetch(`${server.url}/backend/recordings/file?fileName=../routes.ts`);
  expect(await response.text()).toBe('Error: fileName must be a plain file name');
});
