import { once } from 'node:events';
import { createServer, request as sendHttpRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { endpoints, type EndpointName } from '@/domain/api';

/**
 * `drop_request` closes the connection before the server sees the request, and `drop_response` after the server
 * has answered. `stall` never answers. A number answers with that status in place of the server.
 */
type Fault = 'drop_request' | 'drop_response' | 'stall' | number;

/** The fault spares the next `skipCount` requests, and then affects `faultCount` of them. */
type FaultSchedule = { skipCount?: number; faultCount?: number };

function matchesEndpoint({ method, url = '' }: IncomingMessage, name: EndpointName): boolean {
  const endpoint = endpoints[name];
  return (
    method === endpoint.method && new RegExp(`^/api${endpoint.path.replace(':id', '[0-9a-f-]+')}(\\?|$)`).test(url)
  );
}

/** The link between the app and `serverOrigin`: a loopback proxy that a test can cut or make faulty. */
export function createNetwork(serverOrigin: string) {
  const faultsByEndpoint = new Map<EndpointName, Required<FaultSchedule> & { fault: Fault }>();
  const forwardedRequests: IncomingMessage[] = [];
  let isOnline = true;

  function takeFault(request: IncomingMessage): Fault | undefined {
    if (!isOnline) return 'drop_request';
    const [, rule] = [...faultsByEndpoint].find(([name]) => matchesEndpoint(request, name)) ?? [];
    if (!rule || rule.skipCount-- > 0 || rule.faultCount-- <= 0) return undefined;
    return rule.fault;
  }

  function forwardRequest(request: IncomingMessage, response: ServerResponse, dropsResponse: boolean): void {
    forwardedRequests.push(request);
    const { method, headers, url } = request;
    const serverRequest = sendHttpRequest(serverOrigin + url, { method, headers }, (serverResponse) => {
      if (dropsResponse) response.destroy();
      else serverResponse.pipe(response.writeHead(serverResponse.statusCode ?? 502, serverResponse.headers));
    });
    serverRequest.on('error', () => response.destroy());
    response.on('close', () => serverRequest.destroy());
    request.pipe(serverRequest);
  }

  const proxy = createServer((request, response) => {
    const fault = takeFault(request);
    if (fault === 'drop_request') response.destroy();
    else if (typeof fault === 'number') response.writeHead(fault).end();
    else if (fault !== 'stall') forwardRequest(request, response, fault === 'drop_response');
  });
  // The client would otherwise race the proxy's closing of an idle connection, and see a network error.
  proxy.keepAliveTimeout = 0;

  return {
    /** Listens on a new port and returns its origin, so that an earlier launch of the app stays disconnected. */
    async open(): Promise<string> {
      await once(proxy.listen(0, '127.0.0.1'), 'listening');
      return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    },
    async close(): Promise<void> {
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
    /** Cuts or restores the link without telling the device. */
    setOnline(value: boolean): void {
      isOnline = value;
      if (!isOnline) proxy.closeAllConnections();
    },
    setFault(name: EndpointName, fault: Fault, { skipCount = 0, faultCount = Infinity }: FaultSchedule = {}): void {
      faultsByEndpoint.set(name, { fault, skipCount, faultCount });
    },
    clearFaults: () => faultsByEndpoint.clear(),
    /** Counts the requests to the endpoint `name` that reached the server. */
    countRequests: (name: EndpointName) => forwardedRequests.filter((request) => matchesEndpoint(request, name)).length,
  };
}
