import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  /** `databaseUrl`, routed through the proxy. */
  url: string;
  /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop(): Promise<void>;
  restart(): Promise<void>;
}

/** Starts a TCP proxy on loopback that simulates an outage without stopping the real server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  async function listenOnPort(port: number): Promise<void> {
    await once(proxy.listen(port, '127.0.0.1'), 'listening');
  }

  await listenOnPort(0);
  const { port } = proxy.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => proxy.close(resolve));
    },
    restart: () => listenOnPort(port),
  };
}
