import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { getErrorMessage } from '@/core/errors/get-error-message';
import type { FeedEndpoints } from '@/features/catalog/data/feed-endpoints';

import { type Fault, sendReply } from './fault';
import type { RouteReply, ServerRoute, ServiceName } from './server-route';

const HOST = '127.0.0.1';

export interface LoggedRequest {
  readonly service: ServiceName;
  readonly method: string;
  /** The decoded path after the service's base URL, without the query. */
  readonly path: string;
  readonly query: URLSearchParams;
  readonly body: string;
  readonly timeMs: number;
}

/** Returns the fault for one request, or undefined for a normal reply. */
export type FaultSelector = (request: LoggedRequest) => Fault | undefined;

export interface LoopbackServer {
  readonly endpoints: FeedEndpoints;
  readonly getBaseUrl: (service: ServiceName) => string;
  /** Every request in order of arrival. A test can empty the array. */
  readonly requests: LoggedRequest[];
  /** Applies `fault` to the service's requests until it is replaced. */
  readonly setFault: (
    service: ServiceName,
    fault: Fault | FaultSelector
  ) => void;
  readonly clearFaults: () => void;
  readonly close: () => Promise<void>;
}

export interface LoopbackServerOptions {
  /** The first route that matches a request answers it. */
  readonly routes: readonly ServerRoute[];
  readonly getNowMs?: () => number;
}

/** Returns the reply of the first route that matches, else status 404. */
export function createReply(
  routes: readonly ServerRoute[],
  { service, method, path, query, body, timeMs }: LoggedRequest
): RouteReply {
  for (const route of routes) {
    if (route.service !== service) continue;
    if ((route.method ?? 'GET') !== method) continue;
    const parameters = route.pattern.exec(path)?.slice(1);
    if (parameters) {
      return route.createReply({ parameters, query, body, nowMs: timeMs });
    }
  }
  return { status: 404, body: `No route for ${method} ${service}${path}` };
}

/** Serves `routes` on a free port of the loopback interface. */
export async function startLoopbackServer({
  routes,
  getNowMs = () => Date.now(),
}: LoopbackServerOptions): Promise<LoopbackServer> {
  const requests: LoggedRequest[] = [];
  const faultSelectors = new Map<ServiceName, FaultSelector>();

  async function handleRequest(
    message: IncomingMessage,
    response: ServerResponse
  ): Promise<void> {
    const url = new URL(message.url ?? '/', `http://${HOST}`);
    const [, service, ...segments] = url.pathname.split('/');
    const request: LoggedRequest = {
      service: service as ServiceName,
      method: message.method ?? 'GET',
      path: decodeURIComponent(`/${segments.join('/')}`),
      query: url.searchParams,
      body: message.method === 'POST' ? await text(message) : '',
      timeMs: getNowMs(),
    };
    requests.push(request);
    response.setHeader('date', new Date(request.timeMs).toUTCString());
    const fault = faultSelectors.get(request.service)?.(request);
    sendReply(response, createReply(routes, request), fault);
  }

  const server = createServer((message, response) => {
    handleRequest(message, response).catch((error: unknown) =>
      sendReply(response, { status: 500, body: getErrorMessage(error) })
    );
  });
  await once(server.listen(0, HOST), 'listening');

  const { port } = server.address() as AddressInfo;
  const getBaseUrl = (service: ServiceName): string =>
    `http://${HOST}:${port}/${service}`;

  return {
    endpoints: {
      kmb: getBaseUrl('kmb'),
      citybus: getBaseUrl('citybus'),
      citybusBatch: getBaseUrl('citybusBatch'),
      minibus: getBaseUrl('minibus'),
      mtrBusSchedule: getBaseUrl('mtrBusSchedule'),
      mtrBusCatalog: getBaseUrl('mtrBusCatalog'),
    },
    getBaseUrl,
    requests,
    setFault: (service, fault) => {
      faultSelectors.set(
        service,
        typeof fault === 'function' ? fault : () => fault
      );
    },
    clearFaults: () => faultSelectors.clear(),
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
