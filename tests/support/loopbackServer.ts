import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface RecordedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: unknown;
}

export type Responder = (response: ServerResponse, request: RecordedRequest) => void;

const stopFunctions: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stop) => stop())));

/**
 * Starts an HTTP server on a free loopback port, until the end of the current test. Each request
 * goes to the next responder, and the last one repeats.
 */
export async function startLoopbackServer(...responders: Responder[]) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const bodyText = await text(incoming);
    const body = bodyText ? JSON.parse(bodyText) : null;
    const request = { path: incoming.url, headers: incoming.headers, body };
    const respond = responders[requests.length] ?? responders.at(-1);
    requests.push(request);
    respond?.(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  stopFunctions.push(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function respondWithJson(status: number, body: unknown): Responder {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
}

export function respondWithHtml(status: number): Responder {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<html></html>');
  };
}

export const respondNever: Responder = () => {};

export const dropConnection: Responder = (response) => {
  response.destroy();
};
