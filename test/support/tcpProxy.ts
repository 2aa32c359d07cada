import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll } from 'vitest';

type TcpProxy = {
  port: number;
  /** Cuts every connection, and each new one, until `operation` settles. */
  runWhileCut: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** Leaves new connections unanswered until the returned function is called. */
  holdConnections: () => () => void;
  countHeldConnections: () => number;
};

/** Forwards a loopback port to `target`, so that a test can cause an outage without touching that service. */
export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let isCut = false;
  let heldSockets: Socket[] | null = null;

  function forwardSocket(socket: Socket): void {
    sockets.add(socket);
    pipeline(socket, connect(target).setNoDelay(), socket, () => sockets.delete(socket));
  }

  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) socket.resetAndDestroy();
    else if (heldSockets) heldSockets.push(socket);
    else forwardSocket(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => {
    server.close();
  });

  return {
    port: (server.address() as AddressInfo).port,
    async runWhileCut(operation) {
      isCut = true;
      for (const socket of sockets) socket.destroy();
      try {
        return await operation();
      } finally {
        isCut = false;
      }
    },
    holdConnections() {
      heldSockets = [];
      return () => {
        heldSockets?.forEach(forwardSocket);
        heldSockets = null;
      };
    },
    countHeldConnections: () => heldSockets?.length ?? 0,
  };
}
