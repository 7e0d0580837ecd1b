import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

import pg from 'pg';

export interface DatabaseProxy {
  url: string;
  /** Drops every open connection, and each new one until `restore` is called. */
  interrupt: () => void;
  restore: () => void;
  close: () => void;
}

/** Starts a TCP proxy for `databaseUrl`, so that a test can cause an outage for one client only. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sockets = new Set<Socket>();
  let isInterrupted = false;

  const server = createServer(socket => {
    if (isInterrupted) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');

  function interrupt(): void {
    isInterrupted = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    interrupt,
    restore: () => {
      isInterrupted = false;
    },
    close: () => {
      interrupt();
      server.close();
    },
  };
}
